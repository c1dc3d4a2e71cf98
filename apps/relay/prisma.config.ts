import { defineConfig, env } from 'prisma/config';

export default defineConfig({
  schema: 'prisma/schema.prisma',
  migrations: { path: 'prisma/migrations' },
  // `prisma generate` runs without a database.
  datasource: process.env.DATABASE_URL ? { url: env('DATABASE_URL') } : undefined,
});
