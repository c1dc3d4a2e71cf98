import { LongTaskScreen } from '@covey/mobile/ui';
import FileSearch from 'lucide-react-native/icons/file-search';
import Import from 'lucide-react-native/icons/import';
import { ChooseFileStep } from './ChooseFileStep';
import { ChooseSystemStep } from './ChooseSystemStep';
import { PreviewStep } from './PreviewStep';
import { SummaryStep } from './SummaryStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): React.JSX.Element {
  const { step, errorMessage, readTask, importTask, chooseFile, chooseSystem, startImport } =
    useImportFlow();

  if (readTask.isRunning) {
    return (
      <LongTaskScreen
        task={readTask}
        icon={FileSearch}
        title="Reading your file"
        message="Years of history can take a minute. Nothing is added yet."
      />
    );
  }
  if (importTask.isRunning) {
    return (
      <LongTaskScreen
        task={importTask}
        icon={Import}
        title="Importing"
        message="Keep Covey open until this finishes. If you stop, nothing is added."
      />
    );
  }
  switch (step.name) {
    case 'chooseFile':
      return <ChooseFileStep errorMessage={errorMessage} onChooseFile={chooseFile} />;
    case 'chooseSystem':
      return <ChooseSystemStep sources={step.sources} onChoose={chooseSystem} />;
    case 'preview':
      return (
        <PreviewStep
          initialPreview={step.preview}
          errorMessage={errorMessage}
          onImport={startImport}
          onChooseFile={chooseFile}
        />
      );
    case 'summary':
      return <SummaryStep source={step.source} report={step.report} onChooseFile={chooseFile} />;
  }
}
