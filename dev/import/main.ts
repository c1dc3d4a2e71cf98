import { resolve } from 'node:path';
import { inspectFiles } from './inspectFiles';

async function printInspection(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: npm run -s import:inspect -- FILE...');
  // npm runs a script in the package root, and puts the caller's directory in INIT_CWD.
  const inspection = await inspectFiles(
    paths.map((path) => resolve(process.env.INIT_CWD ?? '', path)),
  );
  console.log(JSON.stringify(inspection, null, 2));
}

printInspection(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
