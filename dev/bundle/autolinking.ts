import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { z } from 'zod';
import type { PhonePlatform } from './exportBundles';
import { PHONE_APP_DIRECTORY } from './paths';
import type { PhonePackage } from './phonePackages';

// The native projects link React Native explicitly, and expo-modules-jsi has no Android code.
const UNLINKED_PACKAGE_NAMES = {
  android: ['react-native', 'expo-modules-jsi'],
  ios: ['react-native'],
};

const reactNativeConfigSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function runAutolinking(command: string, platform: string): unknown {
  const output = execFileSync(
    'expo-modules-autolinking',
    [command, '--json', '--platform', platform],
    {
      cwd: PHONE_APP_DIRECTORY,
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

/** Returns the packages that Gradle or CocoaPods would link, from the commands that they run. */
export function listLinkedPackageNames(platform: PhonePlatform): string[] {
  const { dependencies } = reactNativeConfigSchema.parse(
    runAutolinking('react-native-config', platform),
  );
  const { modules } = expoModulesSchema.parse(
    runAutolinking('resolve', platform === 'ios' ? 'apple' : platform),
  );
  return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
}

export function needsLinking({ name, directory }: PhonePackage, platform: PhonePlatform): boolean {
  if (UNLINKED_PACKAGE_NAMES[platform].includes(name)) return false;
  return readdirSync(directory).some(
    (fileName) => fileName.endsWith('.podspec') || fileName === 'expo-module.config.json',
  );
}
