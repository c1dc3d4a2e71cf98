import type { ImportReport, ImportSource } from '@covey/importers';
import {
  accentColors,
  Button,
  Illustration,
  ModalHeader,
  Screen,
  ScrollContent,
  Stack,
  Text,
  useFinalSetupStep,
} from '@covey/mobile/ui';
import Check from 'lucide-react-native/icons/check';
import { ContentsCard } from './ContentsCard';
import { WarningSection } from './WarningSection';

export interface SummaryStepProps {
  source: ImportSource;
  report: ImportReport;
  onChooseFile: () => void;
}

export function SummaryStep({ source, report, onChooseFile }: SummaryStepProps): React.JSX.Element {
  const finishFlow = useFinalSetupStep('Import done');

  return (
    <Screen
      header={<ModalHeader />}
      footer={
        <>
          <Button label="Done" onPress={finishFlow} />
          <Button label="Import another file" variant="text" onPress={onChooseFile} />
        </>
      }
    >
      <ScrollContent gap="lg">
        <Illustration icon={Check} color={accentColors.emerald} />
        <Stack gap="xs">
          <Text role="heading" variant="title" align="center">
            Import done
          </Text>
          <Text variant="bodySmall" tone="textSecondary" align="center">
            Keep your file somewhere private. It’s safe to import again, and nothing is added twice.
          </Text>
        </Stack>
        <ContentsCard source={source} report={report} />
        <WarningSection title="Left out" kind="omitted" warnings={report.warnings} />
      </ScrollContent>
    </Screen>
  );
}
