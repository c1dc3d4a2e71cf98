import { join } from 'node:path';

/** Resolves from `src/`, and from the `dist/` bundle that the Docker image runs. */
export const MIGRATIONS_DIRECTORY = join(__dirname, '../prisma/migrations');
