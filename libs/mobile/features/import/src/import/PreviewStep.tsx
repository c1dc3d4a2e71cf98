import type { ImportPreview } from '@covey/importers';
import { useFinishSetupFlow } from '@covey/mobile/core';
import {
  Button,
  Notice,
  Screen,
  ScrollContent,
  TextButton,
  useAction,
  useSheetResult,
} from '@covey/mobile/ui';
import Import from 'lucide-react-native/icons/import';
import { ChoicesSection } from './ChoicesSection';
import { ContentsCard } from './ContentsCard';
import { DisabledFeatureNotice } from './DisabledFeatureNotice';
import { StaleFrontSheet } from './StaleFrontSheet';
import { useAdjustablePreview } from './useAdjustablePreview';
import { WarningSection } from './WarningSection';

export interface PreviewStepProps {
  initialPreview: ImportPreview;
  errorMessage: string | null;
  onImport: (preview: ImportPreview) => void;
  onChooseFile: () => void;
}

export function PreviewStep({
  initialPreview,
  errorMessage,
  onImport,
  onChooseFile,
}: PreviewStepProps): React.JSX.Element {
  const finishFlow = useFinishSetupFlow();
  const requestResult = useSheetResult();
  const adjustablePreview = useAdjustablePreview(initialPreview);
  const { preview, isUpdating } = adjustablePreview;
  const { source, choices, report } = preview;

  const [confirmImport] = useAction(async () => {
    const { staleFront } = report;
    if (staleFront === null) {
      onImport(preview);
      return;
    }
    const endsStaleSessions = await requestResult<boolean>((onAnswer) => (
      <StaleFrontSheet staleFront={staleFront} onAnswer={onAnswer} />
    ));
    if (endsStaleSessions === null) return;
    onImport({ ...preview, choices: { ...choices, endsStaleSessions } });
  });

  return (
    <Screen
      title={report.hasChanges ? 'Ready to import' : 'Nothing new'}
      navigationActions={<TextButton label="Change file" onPress={onChooseFile} />}
      footer={
        report.hasChanges ? (
          <Button label="Import" icon={Import} isLoading={isUpdating} onPress={confirmImport} />
        ) : (
          <Button label="Done" isLoading={isUpdating} onPress={finishFlow} />
        )
      }
    >
      <ScrollContent>
        {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
        <ContentsCard source={source} report={report} />
        <DisabledFeatureNotice addedCounts={report.addedCounts} />
        <ChoicesSection {...adjustablePreview} />
        {report.hasChanges && (
          <WarningSection title="Adjusted to fit" kind="repaired" warnings={report.warnings} />
        )}
        <WarningSection title="Left out" kind="omitted" warnings={report.warnings} />
      </ScrollContent>
    </Screen>
  );
}
