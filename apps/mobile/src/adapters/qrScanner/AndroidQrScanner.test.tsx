import '@covey/test/native/mockNativeLibraries';
import { takeSnapshot } from '@covey/test/native/cameraModule';
import { setPlatform } from '@covey/test/native/setPlatform';
import { render, screen } from '@testing-library/react-native';
import { AndroidQrScanner } from './AndroidQrScanner';

const PAIRING_CODE = 'aB3-'.repeat(50);
const QUIET_ZONE_MODULES = 12;
const onScan = jest.fn();

/** Builds a nitro-image Image that shows `text` as a QR code across its width. */
function buildQrImage(text: string, width = 1080, height = 1440) {
  const { modules } = jest.requireActual('qrcode').create(text);
  const getModuleIndex = (pixelIndex: number) =>
    Math.floor((pixelIndex / width) * (modules.size + 2 * QUIET_ZONE_MODULES)) - QUIET_ZONE_MODULES;

  function getPixel(_: unknown, index: number) {
    const row = getModuleIndex(Math.floor(index / width));
    const column = getModuleIndex(index % width);
    const isInsideCode = Math.min(row, column) >= 0 && Math.max(row, column) < modules.size;
    return isInsideCode && modules.get(row, column) ? 0xff000000 : 0xffffffff;
  }

  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth: number, newHeight: number) =>
      buildQrImage(text, newWidth, newHeight),
    toRawPixelDataAsync: async () => ({
      buffer: new Uint32Array(width * height).map(getPixel).buffer,
      width,
      height,
    }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform('android');
  render(<AndroidQrScanner onScan={onScan} onError={jest.fn()} />);
});

afterEach(() => jest.useRealTimers());

it('decodes a code of 200 characters once the preview has a frame', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  takeSnapshot.mockResolvedValueOnce(buildQrImage(PAIRING_CODE));
  await jest.advanceTimersByTimeAsync(250);

  expect(onScan.mock.calls).toEqual([[PAIRING_CODE]]);
});

it('releases the bitmap of a snapshot', async () => {
  const snapshot = buildQrImage('code');
  takeSnapshot.mockResolvedValueOnce(snapshot);
  await jest.advanceTimersByTimeAsync(250);

  expect(snapshot.dispose).toHaveBeenCalledTimes(1);
});

it('takes one snapshot at a time', async () => {
  takeSnapshot.mockReturnValueOnce(new Promise(() => undefined));
  await jest.advanceTimersByTimeAsync(5000);

  expect(takeSnapshot).toHaveBeenCalledTimes(1);
});

it('takes no snapshot after unmounting', async () => {
  screen.unmount();
  await jest.advanceTimersByTimeAsync(5000);

  expect(takeSnapshot).not.toHaveBeenCalled();
});
