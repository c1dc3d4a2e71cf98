import { useAppNavigation, useMemberTerm } from '@covey/mobile/core';
import {
  accentColors,
  Button,
  Card,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  Section,
} from '@covey/mobile/ui';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileOutput from 'lucide-react-native/icons/file-output';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { LastBackupSummary } from './LastBackupSummary';

export function BackupScreen(): React.JSX.Element {
  const navigation = useAppNavigation();
  const memberTerm = useMemberTerm();

  return (
    <Screen title="Backup">
      <ScrollContent>
        <Card gap="lg">
          <LastBackupSummary />
          <Button
            label="Back up now"
            icon={Archive}
            onPress={() => navigation.navigate('CreateBackup')}
          />
        </Card>
        <ListCard>
          <ListRow
            title="Restore a backup"
            subtitle="See what’s in it before anything changes"
            icon={ArchiveRestore}
            hasChevron
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <ListRow
            title="Export to another app"
            subtitle="A PluralPort file, not encrypted"
            icon={FileOutput}
            hasChevron
            onPress={() => navigation.navigate('Export')}
          />
        </ListCard>
        <Section title="How backups work">
          <ListCard>
            <ListRow
              title="All in one file"
              subtitle={`${memberTerm.capitalizedPlural}, front history, chat, notes and the rest, with pictures and voice messages.`}
              icon={FileLock}
              iconColor={accentColors.sky}
            />
            <ListRow
              title="Only you can open it"
              subtitle="It’s encrypted with a passphrase you choose. We can’t read it or reset the passphrase."
              icon={KeyRound}
              iconColor={accentColors.violet}
            />
            <ListRow
              title="Keep it somewhere else"
              subtitle="Save it to cloud storage or a computer, so it’s still there if this phone isn’t."
              icon={HardDrive}
              iconColor={accentColors.emerald}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
