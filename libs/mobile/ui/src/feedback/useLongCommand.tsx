import { duration, spacing } from '@covey/design-tokens';
import { useWakeLock } from '@covey/mobile/core';
import type { WriteProgressListener } from '@covey/storage';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { ProgressBar } from '../charts/ProgressBar';
import { useAndroidBackHandler } from '../device/useAndroidBackHandler';
import { Card } from '../primitives/Card';
import { Text } from '../primitives/Text';
import { useCloseSheet } from '../sheets/sheetContexts';
import { useSheetResult } from '../sheets/useSheetResult';
import { createStyles } from '../theme/createStyles';
import { useShowSnackbar } from './SnackbarProvider';
import { getErrorMessage } from './useAction';

type LongCommand = (onProgress: WriteProgressListener) => Promise<void>;

interface ProgressOverlayProps {
  title: string;
  runCommand: LongCommand;
}

/** Blocks input from the start, but stays invisible for a command that ends in its first batch. */
function ProgressOverlay({ title, runCommand }: ProgressOverlayProps): React.JSX.Element {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const [fraction, setFraction] = useState(0);
  useAndroidBackHandler(() => undefined);
  useWakeLock();

  useEffect(() => {
    void runCommand(setFraction).then(() => closeSheet());
  }, [runCommand, closeSheet]);

  return (
    <View collapsable={false} style={StyleSheet.absoluteFill}>
      {fraction > 0 && fraction < 1 && (
        <Animated.View entering={FadeIn.duration(duration.standard)} style={styles.scrim}>
          <Card gap="md">
            <Text role="heading" weight="semibold">
              {title}
            </Text>
            <ProgressBar fraction={fraction} label={title} />
          </Card>
        </Animated.View>
      )}
    </View>
  );
}

/** Like `useCommand`, for a bulk transaction, during which the user must start no other write. */
export function useLongCommand(): (title: string, command: LongCommand) => Promise<boolean> {
  const requestResult = useSheetResult();
  const showSnackbar = useShowSnackbar();

  return async (title, command) => {
    const errorMessage = await requestResult<string>((setErrorMessage) => (
      <ProgressOverlay
        title={title}
        runCommand={(onProgress) =>
          command(onProgress).catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
        }
      />
    ));
    if (errorMessage !== null) showSnackbar({ message: errorMessage });
    return errorMessage === null;
  };
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
}));
