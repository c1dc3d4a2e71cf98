import type { ExportResult } from '@covey/importers';
import { formatCount } from '@covey/mobile/core';
import {
  accentColors,
  Button,
  EmptyState,
  ModalHeader,
  Notice,
  Screen,
  Stack,
  useGoBack,
} from '@covey/mobile/ui';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

export function ExportedStep({ sharedExport }: { sharedExport: ExportResult }): React.JSX.Element {
  const goBack = useGoBack();
  const { missingAttachmentCount, isOverImportLimit } = sharedExport;

  return (
    <Screen header={<ModalHeader />} footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon={Check}
        color={accentColors.emerald}
        title="Export done"
        message="Check that the file arrived where you sent it. It isn’t encrypted, so delete it when you no longer need it."
      >
        <Stack gap="md" style={styles.notices}>
          {missingAttachmentCount > 0 && (
            <Notice
              kind="warning"
              message={`It leaves out ${formatCount(missingAttachmentCount, 'media file')} that this phone doesn’t have. If you use sync, let it finish and export again.`}
            />
          )}
          {isOverImportLimit && (
            <Notice
              kind="warning"
              message="It holds over 100 MB, which is more than Covey and some other apps can import. To move to another phone, use a backup."
            />
          )}
        </Stack>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { alignSelf: 'stretch' } });
