import { useAppNavigation, useDeviceSetting } from '@covey/mobile/core';
import {
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@covey/mobile/ui';
import FileOutput from 'lucide-react-native/icons/file-output';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { SupportedAppList } from './SupportedAppList';

export interface ChooseFileStepProps {
  errorMessage: string | null;
  onChooseFile: () => void;
}

export function ChooseFileStep({
  errorMessage,
  onChooseFile,
}: ChooseFileStepProps): React.JSX.Element {
  const navigation = useAppNavigation();
  const [onboardedAt] = useDeviceSetting('onboardedAt');

  return (
    <Screen
      title="Import"
      footer={<Button label="Choose a file" icon={FolderOpen} onPress={onChooseFile} />}
    >
      <ScrollContent>
        {errorMessage === null ? (
          <Text variant="bodySmall" tone="textSecondary">
            Bring your history from another app. Covey reads the file on this phone, and shows you
            what’s in it before adding anything.
          </Text>
        ) : (
          <Notice kind="error" message={errorMessage} />
        )}
        <Section title="Files Covey can read">
          <SupportedAppList />
        </Section>
        {onboardedAt !== null && (
          <ListCard>
            <ListRow
              title="Export to another app"
              icon={FileOutput}
              hasChevron
              onPress={() => navigation.navigate('Export')}
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
