import { CLIPBOARD_STORAGE_KEY, type PreviewControls } from '@covey/dev/preview/previewTypes';
import type { SampleName } from '@covey/dev/sample-data/saveSample';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { captureScreen } from './captureScreen';

const DEFAULT_START_TIME = '2027-01-08T14:40:00.000Z';
const LAUNCH_TIMEOUT_MS = 90_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

type Role = Parameters<Page['getByRole']>[0];

export interface LaunchOptions {
  /** Without a sample the app starts as a fresh install. */
  sample?: SampleName;
  /** Where the clock starts, or null for the real time. */
  startTime?: string | null;
  deviceName?: string;
  /** The build's default relay. There is none by default. */
  relayUrl?: string;
}

/** One preview device. Its locators match only what is on the screen or sheet in front. */
export class PreviewApp {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // The browser's own reports of failed requests have no arguments, and sync expects those.
      if (message.type() === 'error' && message.args().length > 0)
        this.consoleErrors.push(message.text());
    });
  }

  async launchApp({
    sample,
    startTime = DEFAULT_START_TIME,
    deviceName = 'Phone',
    relayUrl = '',
  }: LaunchOptions = {}): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    if (process.env.PREVIEW_URL) await this.disableHotReload();
    if (startTime !== null) await this.page.clock.install({ time: startTime });

    const parameters = new URLSearchParams({
      device: deviceName,
      relay: relayUrl,
      sample: sample ?? '',
    });
    await this.loadApp(() => this.page.goto(`/?${parameters.toString()}`));
  }

  async restartApp(): Promise<void> {
    await this.setForeground(false);
    await this.page.evaluate(() => window.coveyPreview.waitForPersistence());
    await this.loadApp(() => this.page.reload());
  }

  /** A string `name` must match whole. A row's name includes its subtitle, so use a pattern. */
  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.keepInFront(this.page.getByText(text, { exact: true }));
  }

  getByTestId(testId: string): Locator {
    return this.keepInFront(this.page.getByTestId(testId));
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getByRole('button', name).click();
  }

  openTab(name: string): Promise<void> {
    return this.getByRole('tab', name).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.getByRole('textbox', label).or(this.getByRole('searchbox', label)).fill(text);
  }

  /** Completes the open picker. `value` is local time: 2027-01-08 or 2027-01-08T09:30. */
  async pickDateTime(value: string): Promise<void> {
    const input = this.page.getByLabel('Date and time', { exact: true });
    await input.fill(value);
    await this.pressButton('Done');
    await expect(input).toHaveCount(0);
  }

  /** Answers the image or document picker that `openPicker` opens. */
  async pickFile(
    file: Parameters<FileChooser['setFiles']>[0],
    openPicker: () => Promise<void>,
  ): Promise<void> {
    const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), openPicker()]);
    await fileChooser.setFiles(file);
  }

  async setControls(changes: Partial<PreviewControls>): Promise<void> {
    await this.page.evaluate((values) => window.coveyPreview.setControls(values), changes);
  }

  async setForeground(isForeground: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  getClipboardText(): Promise<string> {
    return this.page.evaluate((key) => localStorage.getItem(key) ?? '', CLIPBOARD_STORAGE_KEY);
  }

  async setClipboardText(text: string): Promise<void> {
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: CLIPBOARD_STORAGE_KEY,
      value: text,
    });
  }

  /** Saves a screenshot and checks the screen with axe. */
  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, name);
  }

  private keepInFront(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  private async disableHotReload(): Promise<void> {
    await this.page.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
  }

  private async loadApp(navigateToApp: () => Promise<unknown>): Promise<void> {
    const bundleResponse = this.page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: LAUNCH_TIMEOUT_MS },
    );
    const [bundle] = await Promise.all([bundleResponse, navigateToApp()]);
    if (bundle.status() >= 400) {
      const failure = await this.page.request.get(bundle.url());
      throw new Error(`The bundle failed to build: ${await failure.text()}`);
    }
    await expect(this.getByRole('heading').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }
}
