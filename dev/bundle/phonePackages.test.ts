import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import rootManifest from '../../package.json';
import { REPOSITORY_DIRECTORY } from './paths';
import { listDirectDependencyNames, listPhonePackages } from './phonePackages';

const PACKAGE_IMPORT_PATTERN = /(?:from|import) '(?!@covey\/)((?:@[\w.-]+\/)?\w[\w.-]*)[^']*';/g;

function listImportedPackageNames() {
  return ['apps/mobile/src', 'libs']
    .map((directory) => join(REPOSITORY_DIRECTORY, directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((path) =>
        join(directory, path),
      ),
    )
    .filter((path) => /\.tsx?$/.test(path) && !/\.test\.|\/(relay-server|scripts)\//.test(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(PACKAGE_IMPORT_PATTERN)])
    .map(([, name]) => name!);
}

it('declares every package that the phone app imports in apps/mobile/package.json', () => {
  const declaredNames = listDirectDependencyNames();

  expect(listImportedPackageNames().filter((name) => !declaredNames.includes(name))).toEqual([]);
});

it('declares only packages that the root package.json installs', () => {
  expect(
    listDirectDependencyNames().filter((name) => !(name in rootManifest.dependencies)),
  ).toEqual([]);
});

it('lists a transitive dependency', () => {
  expect(listPhonePackages().map(({ name }) => name)).toContain('bson');
});

it('omits a package that only an excluded package needs', () => {
  const phonePackages = listPhonePackages((name) => name === 'realm');

  expect(phonePackages.map(({ name }) => name)).not.toContain('bson');
});
