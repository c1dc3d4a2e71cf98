import type { Locator } from '@playwright/test';
import { expect } from './fixtures';
import type { PreviewApp } from './PreviewApp';
import { openSettings } from './settingsSteps';

export async function openChannel(app: PreviewApp, name: string): Promise<void> {
  await app.openTab('Chat');
  await app.pressButton(new RegExp(`^${name}`));
}

export async function switchFront(app: PreviewApp, memberName: string): Promise<void> {
  await app.openTab('Home');
  await app.pressButton(`Switch to ${memberName}`);
}

/** Launches the minimal sample with Atlas fronting, in the System channel. */
export async function launchInThread(app: PreviewApp): Promise<void> {
  await app.launchApp({ sample: 'minimal' });
  await switchFront(app, 'Atlas');
  await openChannel(app, 'System');
}

export function getMessageRow(app: PreviewApp, text: string): Locator {
  return app.getByTestId('message').filter({ has: app.getByRole('button', text) });
}

export async function sendText(app: PreviewApp, text: string): Promise<void> {
  await app.fillField('Message', text);
  await app.pressButton('Send');
  await expect(getMessageRow(app, text)).toBeVisible();
}

export async function runMessageAction(
  app: PreviewApp,
  text: string,
  actionName: string,
): Promise<void> {
  await app.pressButton(text);
  await app.pressButton(actionName);
}

/** Leaves the app on the Settings screen. */
export async function enableGifs(app: PreviewApp): Promise<void> {
  await openSettings(app);
  await app.getByRole('switch', /^GIFs in chat/).click();
  await app.pressButton('Turn on GIFs');
  await expect(app.getByRole('switch', /^GIFs in chat/)).toBeChecked();
}

export async function attachFile(app: PreviewApp, buffer: Buffer): Promise<void> {
  await app.pressButton('Add an attachment');
  await app.pickFile({ name: 'photo.png', mimeType: 'image/png', buffer }, () =>
    app.pressButton('Choose a photo'),
  );
}

/** Attaches a drawn landscape of 2400 × 1600 pixels. */
export async function attachPhoto(app: PreviewApp): Promise<void> {
  const dataUrl = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1600 });
    const context = canvas.getContext('2d');
    if (context === null) throw new Error('The canvas has no 2d context');
    const pathsByColor = {
      lightskyblue: 'M0 0H2400V1600H0Z',
      gold: 'M1500 450a220 220 0 1 0 0-1Z',
      mediumseagreen: 'M0 1100Q700 600 1400 1050T2400 950V1600H0Z',
      seagreen: 'M0 1400Q1200 1000 2400 1350V1600H0Z',
    };
    for (const [color, path] of Object.entries(pathsByColor)) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL();
  });
  await attachFile(app, Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'));
  await expect(app.getByRole('button', 'Remove attachment: Photo')).toBeVisible();
}

export async function startRecording(app: PreviewApp, elapsedMs: number): Promise<void> {
  await app.pressButton('Record a voice message');
  await expect(app.getByRole('timer')).toBeVisible();
  await app.page.clock.runFor(elapsedMs);
}

export async function openRecentlyDeleted(app: PreviewApp): Promise<void> {
  await openSettings(app);
  await app.pressButton('Recently deleted');
}
