import type { RestoreMode } from '@covey/backup';
import { accentColors, CheckRow, ListCard, Section } from '@covey/mobile/ui';
import Merge from 'lucide-react-native/icons/merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

export interface RestoreModeSectionProps {
  mode: RestoreMode;
  onChange: (mode: RestoreMode) => void;
}

export function RestoreModeSection({ mode, onChange }: RestoreModeSectionProps): React.JSX.Element {
  return (
    <Section title="This phone already has data">
      <ListCard>
        <CheckRow
          shape="radio"
          title="Merge"
          subtitle="Add what’s missing and keep the newest edits. Anything deleted since the backup stays deleted."
          icon={Merge}
          iconColor={accentColors.violet}
          isChecked={mode === 'merge'}
          onChange={() => onChange('merge')}
        />
        <CheckRow
          shape="radio"
          title="Replace"
          subtitle="Go back to exactly what’s in the backup. Anything added or edited since is undone."
          icon={RotateCcw}
          iconColor={accentColors.rose}
          isChecked={mode === 'replace'}
          onChange={() => onChange('replace')}
        />
      </ListCard>
    </Section>
  );
}
