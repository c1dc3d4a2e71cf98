import { listLinkedPackageNames, needsLinking } from './autolinking';
import { exportBundles, PLATFORMS, readBundle } from './exportBundles';
import { findBundleProblems } from './findBundleProblems';
import { listPhonePackages } from './phonePackages';
import { isUnshippedPackage } from './unshippedPackages';

exportBundles();

const shippedPackages = listPhonePackages(isUnshippedPackage);

for (const platform of PLATFORMS) {
  const bundle = readBundle(platform);
  const nativePackageNames = shippedPackages
    .filter((shippedPackage) => needsLinking(shippedPackage, platform))
    .map(({ name }) => name);
  const problems = findBundleProblems({
    ...bundle,
    licensedPackageNames: shippedPackages.map(({ name }) => name),
    linkedPackageNames: listLinkedPackageNames(platform),
    nativePackageNames,
  });

  const megabytes = (bundle.byteLength / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${bundle.modulePaths.length} modules, ${nativePackageNames.length} native libraries`,
  );
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
