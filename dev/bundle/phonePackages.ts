import { join } from 'node:path';
import { z } from 'zod';
import { PHONE_APP_DIRECTORY, REPOSITORY_DIRECTORY } from './paths';
import { readJsonFile } from './readJsonFile';

export interface PhonePackage {
  name: string;
  directory: string;
}

const dependenciesSchema = z.record(z.string(), z.string()).default({});
const manifestSchema = z.object({ dependencies: dependenciesSchema });
const lockEntrySchema = manifestSchema.extend({
  optionalDependencies: dependenciesSchema,
  peerDependencies: dependenciesSchema,
  peerDependenciesMeta: z.record(z.string(), z.object({ optional: z.boolean() })).default({}),
});
const lockFileSchema = z.object({ packages: z.record(z.string(), lockEntrySchema) });

function listInstalledDependencyNames(entry: z.infer<typeof lockEntrySchema>): string[] {
  const requiredPeerNames = Object.keys(entry.peerDependencies).filter(
    (name) => entry.peerDependenciesMeta[name]?.optional !== true,
  );
  return [
    ...Object.keys({ ...entry.dependencies, ...entry.optionalDependencies }),
    ...requiredPeerNames,
  ];
}

/** Returns the lock file keys at which Node looks for `name`, nearest first. */
function listLookupPaths(dependentPath: string, name: string): string[] {
  if (dependentPath === '') return [`node_modules/${name}`];
  const parentPath = dependentPath.split('/node_modules/').slice(0, -1).join('/node_modules/');
  return [`${dependentPath}/node_modules/${name}`, ...listLookupPaths(parentPath, name)];
}

export function listDirectDependencyNames(): string[] {
  const { dependencies } = readJsonFile(join(PHONE_APP_DIRECTORY, 'package.json'), manifestSchema);
  return Object.keys(dependencies);
}

/**
 * Returns the phone app's dependencies from the lock file, transitive ones included.
 * A package for which `isExcluded` holds is left out, with everything that only it needs.
 */
export function listPhonePackages(
  isExcluded: (name: string) => boolean = () => false,
): PhonePackage[] {
  const lockFile = readJsonFile(join(REPOSITORY_DIRECTORY, 'package-lock.json'), lockFileSchema);
  const packagesByPath = new Map<string, PhonePackage>();

  function addPackage(dependentPath: string, name: string): void {
    if (isExcluded(name)) return;
    const path = listLookupPaths(dependentPath, name).find((key) => key in lockFile.packages);
    const entry = path === undefined ? undefined : lockFile.packages[path];
    if (path === undefined || entry === undefined || packagesByPath.has(path)) return;

    packagesByPath.set(path, { name, directory: join(REPOSITORY_DIRECTORY, path) });
    for (const dependencyName of listInstalledDependencyNames(entry)) {
      addPackage(path, dependencyName);
    }
  }

  for (const name of listDirectDependencyNames()) addPackage('', name);
  return [...packagesByPath.values()];
}
