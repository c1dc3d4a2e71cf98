import { MAX_NAME_LENGTH } from '@covey/domain';
import { formatTimeAgo, useDateFormatter, useNow, useRecordStore } from '@covey/mobile/core';
import { Badge, ListRow, TextInputSheet, useMenu, useOpenSheet } from '@covey/mobile/ui';
import { renameDevice, type PairedDevice } from '@covey/storage';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Unlink from 'lucide-react-native/icons/unlink';

interface PairedDeviceRowProps {
  device: PairedDevice;
  onRemove: () => void;
}

export function PairedDeviceRow({ device, onRemove }: PairedDeviceRowProps): React.JSX.Element {
  const store = useRecordStore();
  const now = useNow();
  const { formatDate } = useDateFormatter();
  const openSheet = useOpenSheet();
  const openMenu = useMenu();
  const { isThisDevice, lastChangeAt } = device;
  const pairedText = `Paired ${formatDate(device.pairedAt, 'medium')}`;
  const hasLastChange = !isThisDevice && lastChangeAt !== null;

  const openRenameSheet = (): Promise<void> =>
    openSheet(
      <TextInputSheet
        title="Rename device"
        label="Device name"
        initialValue={device.name}
        characterLimit={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmit={(name) => renameDevice(store, device.id, { name })}
      />,
    );

  const openDeviceMenu = (): void =>
    openMenu({
      title: device.name,
      message: pairedText,
      items: [
        { title: 'Rename', icon: Pencil, onPress: openRenameSheet },
        { title: 'Remove', icon: Unlink, variant: 'destructive', onPress: onRemove },
      ],
    });

  return (
    <ListRow
      testID="paired-device"
      title={device.name}
      subtitle={hasLastChange ? `Last change ${formatTimeAgo(lastChangeAt, now)}` : pairedText}
      icon={isThisDevice ? Smartphone : TabletSmartphone}
      trailing={isThisDevice && <Badge label="This device" />}
      hasChevron={!isThisDevice}
      onPress={isThisDevice ? openRenameSheet : openDeviceMenu}
    />
  );
}
