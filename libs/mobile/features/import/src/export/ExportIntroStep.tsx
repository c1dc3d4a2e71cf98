import { useMemberTerm } from '@covey/mobile/core';
import {
  accentColors,
  Button,
  ListCard,
  ListRow,
  Notice,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@covey/mobile/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';

export function ExportIntroStep({ onExport }: { onExport: () => void }): React.JSX.Element {
  const memberTerm = useMemberTerm();

  return (
    <Screen
      title="Export"
      footer={<Button label="Export everything" icon={Share} onPress={onExport} />}
    >
      <ScrollContent>
        <Text variant="bodySmall" tone="textSecondary">
          Your history is yours to take anywhere. Covey saves it as a PluralPort file, an open
          format that other plural apps can read.
        </Text>
        <Notice
          kind="warning"
          icon={LockOpen}
          message="This file is not encrypted. Anyone who gets it can read everything in it. For a private copy, make a backup instead."
        />
        <Section title="What’s in the file">
          <ListCard>
            <ListRow
              title={`${memberTerm.capitalizedPlural} and fronting`}
              subtitle="With groups, avatars and comments"
              icon={UsersRound}
              iconColor={accentColors.violet}
            />
            <ListRow
              title="Chat and notes"
              subtitle="With pictures and voice messages"
              icon={MessageCircle}
              iconColor={accentColors.sky}
            />
            <ListRow
              title="Habits, sleep and polls"
              subtitle="Other apps may skip these"
              icon={ListChecks}
              iconColor={accentColors.emerald}
            />
          </ListCard>
        </Section>
        <Section title="What stays out">
          <ListCard>
            <ListRow
              title="Who voted anonymously"
              subtitle="Those polls have only their totals"
              icon={EyeOff}
            />
            <ListRow title="Drafts and deleted things" icon={Trash} />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
