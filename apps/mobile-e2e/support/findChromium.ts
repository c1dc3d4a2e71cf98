import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first because it opens a page with less work.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const MISSING_CHROMIUM_MESSAGE =
  'Chromium was not found: put chromium on PATH or set CHROMIUM_PATH';

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = '' }: NodeJS.Dict<string> = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => join(directory, name)),
      );
  return candidates.find((path) => existsSync(path));
}
