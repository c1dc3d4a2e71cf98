import { LongTaskScreen } from '@covey/mobile/ui';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { ExportedStep } from './ExportedStep';
import { ExportIntroStep } from './ExportIntroStep';
import { useExport } from './useExport';

export function ExportScreen(): React.JSX.Element {
  const { task, sharedExport, startExport } = useExport();

  if (task.isRunning) {
    return (
      <LongTaskScreen
        task={task}
        icon={PackageOpen}
        title="Exporting"
        message="Keep Covey open until this finishes."
      />
    );
  }
  if (sharedExport !== null) return <ExportedStep sharedExport={sharedExport} />;
  return <ExportIntroStep onExport={startExport} />;
}
