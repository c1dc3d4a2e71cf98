import { expect, mergeTests } from '@playwright/test';
import jsQR from 'jsqr';
import { test } from './fixtures';
import type { LaunchOptions, PreviewApp } from './PreviewApp';
import { relayTest } from './relayFixture';

const QR_IMAGE_SIZE = 400;
const QR_QUIET_ZONE_SIZE = 30;

export const syncTest = mergeTests(test, relayTest);

/** Launches on the real time, because the relay refuses requests with another date. */
export function launchForSync(app: PreviewApp, options: LaunchOptions): Promise<void> {
  return app.launchApp({ ...options, startTime: null });
}

/** Pressing the selected tab again returns to its first screen. */
export async function openMoreScreen(app: PreviewApp): Promise<void> {
  await app.openTab('More');
  await app.openTab('More');
}

export async function openSyncScreen(app: PreviewApp): Promise<void> {
  await openMoreScreen(app);
  await app.pressButton(/^Sync/);
}

/** Decodes the pixels of the QR code on screen, as the other device's camera would. */
export async function readQrCode(app: PreviewApp): Promise<string> {
  const screenshot = await app.getByRole('img', 'Pairing QR code').screenshot();
  const pixels = await app.page.evaluate(
    async ({ base64, imageSize, margin }) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(imageSize, imageSize).getContext('2d');
      if (context === null) throw new Error('OffscreenCanvas has no 2d context');
      context.fillStyle = 'white';
      context.fillRect(0, 0, imageSize, imageSize);
      context.drawImage(image, margin, margin, imageSize - 2 * margin, imageSize - 2 * margin);
      return context.getImageData(0, 0, imageSize, imageSize).data;
    },
    { base64: screenshot.toString('base64'), imageSize: QR_IMAGE_SIZE, margin: QR_QUIET_ZONE_SIZE },
  );
  const qrCode = jsQR(pixels, QR_IMAGE_SIZE, QR_IMAGE_SIZE);
  if (qrCode === null) throw new Error('The screenshot holds no readable QR code');
  return qrCode.data;
}

/** Leaves `app` on the pairing screen, and resolves to its code. */
export async function enableSync(app: PreviewApp): Promise<string> {
  await openSyncScreen(app);
  await app.pressButton('Enable sync');
  return readQrCode(app);
}

export async function scanCode(app: PreviewApp, codeText: string): Promise<void> {
  await app.setClipboardText(codeText);
  await app.pressButton('Scan the copied code');
}

export async function openJoinFromOnboarding(app: PreviewApp): Promise<void> {
  await app.pressButton('We already have data');
  await app.pressButton(/^Join another device/);
}

/** Leaves `phone` on the Sync screen and `tablet`, a fresh install, on Home. Resolves to the code. */
export async function launchPairedDevices(
  phone: PreviewApp,
  tablet: PreviewApp,
  relayUrl: string,
): Promise<string> {
  await Promise.all([
    launchForSync(phone, { sample: 'minimal', relayUrl }),
    launchForSync(tablet, { deviceName: 'Tablet' }),
  ]);
  const codeText = await enableSync(phone);
  await openJoinFromOnboarding(tablet);
  await scanCode(tablet, codeText);
  await tablet.pressButton('Continue');
  await expect(phone.getByText('Paired with Tablet.')).toBeVisible();
  await phone.pressButton('Done');
  return codeText;
}
