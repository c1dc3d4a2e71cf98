import { join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
export const PHONE_APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'apps/mobile');
export const OUTPUT_DIRECTORY = join(PHONE_APP_DIRECTORY, 'dist');
export const LICENSE_LIST_PATH = join(
  REPOSITORY_DIRECTORY,
  'libs/mobile/features/settings/src/licenses/licenseList.json',
);
