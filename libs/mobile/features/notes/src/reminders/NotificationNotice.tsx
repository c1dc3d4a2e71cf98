import { useDeviceServices } from '@covey/mobile/core';
import { Notice, usePermission } from '@covey/mobile/ui';
import BellOff from 'lucide-react-native/icons/bell-off';

/** Warns that a reminder will not alert, while the notification permission is not granted. */
export function NotificationNotice(): React.JSX.Element | null {
  const { permissions } = useDeviceServices();
  const { status, requestPermission } = usePermission('notifications');
  if (status === null || status === 'granted') return null;

  return (
    <Notice
      kind="warning"
      icon={BellOff}
      message="Notifications are off for Covey. The reminder is kept with the note, but there will be no alert."
      action={
        status === 'denied'
          ? { label: 'Open settings', onPress: () => permissions.openSystemSettings() }
          : { label: 'Allow notifications', onPress: requestPermission }
      }
    />
  );
}
