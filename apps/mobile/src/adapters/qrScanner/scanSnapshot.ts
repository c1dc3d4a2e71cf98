import decodeQrCode from 'jsqr';
import type { Image } from 'react-native-nitro-image';

// jsQR runs on the JavaScript thread, and its time grows with the pixel count.
const SHORTER_SIDE_PIXELS = 540;

/** Resolves to the text of the QR code in `snapshot`, or null. Releases the snapshot's bitmap. */
export async function scanSnapshot(snapshot: Image): Promise<string | null> {
  const scale = SHORTER_SIDE_PIXELS / Math.min(snapshot.width, snapshot.height);
  const resizedImage = await snapshot.resizeAsync(
    Math.round(snapshot.width * scale),
    Math.round(snapshot.height * scale),
  );
  // An Android bitmap's bytes are in RGBA order, as jsQR expects.
  const { buffer, width, height } = await resizedImage.toRawPixelDataAsync();
  resizedImage.dispose();
  snapshot.dispose();

  const pixels = new Uint8ClampedArray(buffer);
  return decodeQrCode(pixels, width, height, { inversionAttempts: 'dontInvert' })?.data ?? null;
}
