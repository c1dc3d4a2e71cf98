import { useAppNavigation, useDeviceSetting } from '@covey/mobile/core';
import { ListCard, ListRow, Section } from '@covey/mobile/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { AppLockRow } from './AppLockRow';
import { LockDelayRow } from './LockDelayRow';

export function PrivacySection(): React.JSX.Element {
  const navigation = useAppNavigation();
  const [isAppLockEnabled] = useDeviceSetting('isAppLockEnabled');

  return (
    <Section title="Privacy">
      <ListCard>
        <AppLockRow />
        {isAppLockEnabled && <LockDelayRow />}
        <ListRow
          title="Recently deleted"
          icon={Trash}
          hasChevron
          onPress={() => navigation.navigate('DeletedRecords')}
        />
        <ListRow
          title="Who can see what"
          icon={ShieldCheck}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
    </Section>
  );
}
