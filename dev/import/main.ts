import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { NodeFileSystem } from '../fakes/NodeFileSystem';
import { inspectFiles } from './inspectFiles';

async function printInspection(pathArguments: string[]): Promise<void> {
  if (pathArguments.length === 0) throw new Error('Usage: npm run -s import:inspect -- FILE...');
  // npm runs a script in the package root, and puts the caller's directory in INIT_CWD.
  const paths = pathArguments.map((path) => resolve(String(process.env.INIT_CWD ?? ''), path));
  const workDirectory = mkdtempSync(join(tmpdir(), 'covey-import-'));
  try {
    const inspection = await inspectFiles(new NodeFileSystem(workDirectory), paths);
    console.log(JSON.stringify(inspection, null, 2));
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

printInspection(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
