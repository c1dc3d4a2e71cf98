import { createStyles, fixedColors, radius, size, spacing, Spinner, Stack } from '@covey/mobile/ui';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const MAX_CODE_SIZE = 228;
const MIN_CODE_SIZE = 156;
/** The height of the screen's other content. On a short screen the code shrinks for it. */
const RESERVED_HEIGHT = 540;

/** Stays dark on white in both themes, because some scanners cannot read an inverted code. */
export function PairingQrCode({ codeText }: { codeText: string | null }): React.JSX.Element {
  const styles = useStyles();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const codeSize = Math.min(Math.max(availableHeight, MIN_CODE_SIZE), MAX_CODE_SIZE);
  const frameSize = codeSize + 2 * spacing.xl;

  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.frame, { width: frameSize, height: frameSize }]}
    >
      {codeText === null ? (
        <Spinner size={28} tone="outline" />
      ) : (
        <View accessible role="img" aria-label="Pairing QR code">
          <QRCode
            value={codeText}
            size={codeSize}
            ecl="L"
            color={fixedColors.navy}
            backgroundColor={fixedColors.white}
          />
        </View>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignSelf: 'center',
    borderRadius: radius.sheet,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: fixedColors.white,
  },
}));
