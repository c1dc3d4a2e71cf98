import type { Bundle } from './exportBundles';

export interface BundleReport extends Bundle {
  licensedPackageNames: string[];
  linkedPackageNames: string[];
  nativePackageNames: string[];
}

const MAX_BYTE_LENGTH = 9_000_000;
const APP_MODULE_PATH = '/libs/mobile/shell/src/App.tsx';

function listBundledPackageNames(modulePaths: string[]): string[] {
  const names = modulePaths.flatMap(
    (path) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
  );
  return [...new Set(names)];
}

/** Returns one message for each reason not to release the bundle. */
export function findBundleProblems(report: BundleReport): string[] {
  const problems: string[] = [];

  if (!report.isHermesBytecode) problems.push('The bundle is not Hermes bytecode');
  if (report.byteLength > MAX_BYTE_LENGTH) {
    problems.push(
      `The bundle has ${report.byteLength} bytes, over the limit of ${MAX_BYTE_LENGTH}`,
    );
  }
  // If the source map changed its path format, the dev/ and test/ check would always pass.
  if (!report.modulePaths.includes(APP_MODULE_PATH)) {
    problems.push(`The source map does not list ${APP_MODULE_PATH}`);
  }
  for (const path of report.modulePaths) {
    if (/^\/(dev|test)\//.test(path)) problems.push(`The bundle contains ${path}`);
  }
  for (const name of report.nativePackageNames) {
    if (!report.linkedPackageNames.includes(name))
      problems.push(`Autolinking does not find ${name}`);
  }
  for (const name of listBundledPackageNames(report.modulePaths)) {
    if (!report.licensedPackageNames.includes(name)) {
      problems.push(`The license list lacks the bundled package ${name}`);
    }
  }
  return problems;
}
