import { NOTE_KIND_LABELS, type Note } from '@covey/domain';
import { useDateFormatter, useNow } from '@covey/mobile/core';
import { MemberBadge } from '@covey/mobile/member-ui';
import { accentColors, Badge, Row } from '@covey/mobile/ui';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';

function ReminderBadge({ remindAt }: { remindAt: string }): React.JSX.Element {
  const now = useNow();
  const label = useDateFormatter().formatDayAndTime(remindAt, now);
  const isUpcoming = new Date(remindAt) > now;
  return (
    <Badge
      icon={Bell}
      label={label}
      accessibilityLabel={`Reminder: ${label}`}
      color={isUpcoming ? accentColors.amber : undefined}
    />
  );
}

export function NoteBadges({ note }: { note: Note }): React.JSX.Element {
  return (
    <Row gap="xs" isWrapping>
      {note.memberId === null ? <Badge label="System" /> : <MemberBadge memberId={note.memberId} />}
      <Badge label={NOTE_KIND_LABELS[note.kind]} />
      {note.remindAt !== null && <ReminderBadge remindAt={note.remindAt} />}
      {note.isPreviewHidden && <Badge icon={EyeOff} label="Preview hidden" />}
    </Row>
  );
}
