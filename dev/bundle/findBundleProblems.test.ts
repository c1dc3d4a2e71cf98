import { findBundleProblems, type BundleReport } from './findBundleProblems';

const validReport: BundleReport = {
  byteLength: 9_000_000,
  isHermesBytecode: true,
  modulePaths: ['/libs/mobile/shell/src/App.tsx', '/node_modules/realm/test/index.js'],
  licensedPackageNames: ['realm'],
  linkedPackageNames: ['realm'],
  nativePackageNames: ['realm'],
};

function addModule(path: string): BundleReport {
  return { ...validReport, modulePaths: [...validReport.modulePaths, path] };
}

it('accepts a bundle of exactly 9 MB', () => {
  expect(findBundleProblems(validReport)).toEqual([]);
});

it.each([
  ['a bundle over 9 MB', { ...validReport, byteLength: 9_000_001 }, '9000001 bytes'],
  ['plain JavaScript', { ...validReport, isHermesBytecode: false }, 'not Hermes bytecode'],
  ['a source map without the App module', { ...validReport, modulePaths: [] }, 'App.tsx'],
  ['a module from dev/', addModule('/dev/fakes/InMemoryEngine.ts'), 'contains /dev/fakes'],
  ['a module from test/', addModule('/test/native/FakeRealm.ts'), 'contains /test/native'],
  ['an unlinked native library', { ...validReport, linkedPackageNames: [] }, 'not find realm'],
  [
    'an unlisted nested package',
    addModule('/node_modules/realm/node_modules/@a/b/index.js'),
    '@a/b',
  ],
])('refuses %s', (_description, report, expectedText) => {
  expect(findBundleProblems(report)).toEqual([expect.stringContaining(expectedText)]);
});
