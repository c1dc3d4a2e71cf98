import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { isUnshippedPackage } from './unshippedPackages';
import { PHONE_APP_DIRECTORY } from './paths';
import { listPhonePackages, type PhonePackage } from './phonePackages';
import { readJsonFile } from './readJsonFile';

interface LicenseNotice {
  name: string;
  license: string;
  paragraphs: string[];
}

/** Most notices differ only in their copyright line, so each paragraph is stored once. */
export interface LicenseList {
  notices: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const FONT_LICENSE_FILES = {
  Inter: 'Inter-LICENSE.txt',
  'Plus Jakarta Sans': 'PlusJakartaSans-LICENSE.txt',
};

const manifestSchema = z.object({ license: z.string().default('See the license text') });

function readParagraphs(path: string): string[] {
  return readFileSync(path, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function readPackageNotice({ name, directory }: PhonePackage): LicenseNotice {
  const { license } = readJsonFile(join(directory, 'package.json'), manifestSchema);
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(join(directory, fileName)));
  return { name, license, paragraphs };
}

function listNotices(): LicenseNotice[] {
  const fontNotices = Object.entries(FONT_LICENSE_FILES).map(([name, fileName]) => ({
    name,
    license: 'OFL-1.1',
    paragraphs: readParagraphs(join(PHONE_APP_DIRECTORY, 'assets', fileName)),
  }));
  const notices = [...fontNotices, ...listPhonePackages(isUnshippedPackage).map(readPackageNotice)];
  const noticesByName = new Map(notices.map((notice) => [notice.name, notice]));
  return [...noticesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}

export function buildLicenseList(): LicenseList {
  const notices = listNotices();
  const allParagraphs = [...new Set(notices.flatMap(({ paragraphs }) => paragraphs))];
  return {
    notices: notices.map(({ name, license, paragraphs }) => ({
      name,
      license,
      paragraphIndexes: paragraphs.map((paragraph) => allParagraphs.indexOf(paragraph)),
    })),
    paragraphs: allParagraphs,
  };
}
