import { readFileSync } from 'node:fs';
import { buildLicenseList } from './licenseList';
import { LICENSE_LIST_PATH } from './paths';

it('equals the committed list, which `npm run licenses` rewrites', () => {
  expect(JSON.parse(readFileSync(LICENSE_LIST_PATH, 'utf8'))).toEqual(buildLicenseList());
});

it('keeps the copyright line of a package', () => {
  const { notices, paragraphs } = buildLicenseList();
  const { paragraphIndexes } = notices.find(({ name }) => name === 'react')!;

  expect(paragraphIndexes.map((index) => paragraphs[index])).toContain(
    'Copyright (c) Meta Platforms, Inc. and affiliates.',
  );
});
