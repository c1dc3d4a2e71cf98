import { useDeviceServices, useDeviceSetting } from '@covey/mobile/core';
import {
  Button,
  Sheet,
  SwitchRow,
  useAction,
  useCloseSheet,
  useOpenSheet,
  useShowSnackbar,
} from '@covey/mobile/ui';
import ScanFace from 'lucide-react-native/icons/scan-face';

function ScreenLockMissingSheet(): React.JSX.Element {
  const closeSheet = useCloseSheet();

  return (
    <Sheet
      title="Set up a screen lock first"
      message="App lock uses your phone’s own face unlock, fingerprint or passcode. Add one in your phone’s settings, then come back. Android 10 and older need a fingerprint."
      footer={<Button label="Got it" onPress={() => closeSheet()} />}
    />
  );
}

export function AppLockRow(): React.JSX.Element {
  const { biometrics } = useDeviceServices();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const [isEnabled, setIsEnabled] = useDeviceSetting('isAppLockEnabled');

  const [changeAppLock] = useAction(async (shouldEnable: boolean) => {
    switch (await biometrics.authenticateUser(`Turn ${shouldEnable ? 'on' : 'off'} app lock`)) {
      case 'succeeded':
        setIsEnabled(shouldEnable);
        break;
      case 'unavailable':
        if (shouldEnable) await openSheet(<ScreenLockMissingSheet />);
        else setIsEnabled(false);
        break;
      case 'failed':
        showSnackbar({
          message: `That didn’t work, so app lock is still ${isEnabled ? 'on' : 'off'}.`,
        });
        break;
      case 'cancelled':
        break;
    }
  });

  return (
    <SwitchRow title="App lock" icon={ScanFace} isChecked={isEnabled} onChange={changeAppLock} />
  );
}
