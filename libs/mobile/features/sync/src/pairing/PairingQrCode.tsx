import { createStyles, fixedColors, radius, size, spacing, Spinner, Stack } from '@covey/mobile/ui';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const CODE_SIZE = 228;
const FRAME_SIZE = CODE_SIZE + 2 * spacing.xl;

/** Stays dark on white in both themes, because some scanners cannot read an inverted code. */
export function PairingQrCode({ codeText }: { codeText: string | null }): React.JSX.Element {
  const styles = useStyles();

  return (
    <Stack align="center" justify="center" style={styles.frame}>
      {codeText === null ? (
        <Spinner size={28} tone="outline" />
      ) : (
        <View accessible role="img" aria-label="Pairing QR code">
          <QRCode
            value={codeText}
            size={CODE_SIZE}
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
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    borderRadius: radius.sheet,
    borderWidth: size.hairline,
    borderColor: colors.border,
    backgroundColor: fixedColors.white,
  },
}));
