import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { OUTPUT_DIRECTORY, PHONE_APP_DIRECTORY } from './paths';
import { readJsonFile } from './readJsonFile';

export const PLATFORMS = ['android', 'ios'] as const;

export type PhonePlatform = (typeof PLATFORMS)[number];

export interface Bundle {
  byteLength: number;
  isHermesBytecode: boolean;
  /** As in the source map: rooted at apps/mobile for files in it, and otherwise at the repository. */
  modulePaths: string[];
}

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: PHONE_APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    },
  );
}

export function readBundle(platform: PhonePlatform): Bundle {
  const { fileMetadata } = readJsonFile(join(OUTPUT_DIRECTORY, 'metadata.json'), metadataSchema);
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const bytes = readFileSync(bundlePath);
  const { sources } = readJsonFile(`${bundlePath}.map`, sourceMapSchema);
  return {
    byteLength: bytes.length,
    isHermesBytecode: bytes.readBigUInt64LE() === HERMES_MAGIC_NUMBER,
    modulePaths: sources,
  };
}
