import { useDeviceSetting } from '@covey/mobile/core';
import {
  Button,
  createStyles,
  ListRow,
  radius,
  Sheet,
  size,
  spacing,
  typography,
  useCloseSheet,
  useOpenSheet,
  useTheme,
} from '@covey/mobile/ui';
import { Picker } from '@react-native-picker/picker';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';

const DELAYS_IN_SECONDS = [0, 60, 120, 300, 900, 1800];

function formatDelay(seconds: number): string {
  return seconds === 0 ? 'Right away' : `${seconds / 60} min`;
}

function LockDelaySheet(): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const closeSheet = useCloseSheet();
  const [delaySeconds, setDelaySeconds] = useDeviceSetting('appLockDelaySeconds');

  return (
    <Sheet
      title="Lock after"
      message="How long you can be away from Covey before it locks."
      footer={<Button label="Done" onPress={() => closeSheet()} />}
    >
      <View style={styles.frame}>
        <Picker
          accessibilityLabel="Lock after"
          mode="dropdown"
          dropdownIconColor={colors.textSecondary}
          selectedValue={String(delaySeconds)}
          onValueChange={(value) => setDelaySeconds(Number(value))}
          style={[styles.picker, styles.text]}
          itemStyle={styles.text}
        >
          {DELAYS_IN_SECONDS.map((seconds) => (
            <Picker.Item key={seconds} label={formatDelay(seconds)} value={String(seconds)} />
          ))}
        </Picker>
      </View>
    </Sheet>
  );
}

export function LockDelayRow(): React.JSX.Element {
  const openSheet = useOpenSheet();
  const [delaySeconds] = useDeviceSetting('appLockDelaySeconds');

  return (
    <ListRow
      title="Lock after"
      value={formatDelay(delaySeconds)}
      icon={Timer}
      hasChevron
      onPress={() => openSheet(<LockDelaySheet />)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  picker: { minHeight: size.control, borderWidth: 0, backgroundColor: colors.surfaceVariant },
  text: { ...typography.body, color: colors.text },
}));
