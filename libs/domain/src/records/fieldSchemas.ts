import { z } from 'zod';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const idSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}$`));

/** The output format of `Date.toISOString`, so string order equals time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A calendar date without a time zone: YYYY-MM-DD. */
export const localDateSchema = z.iso.date();

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** A file name without a directory, so a record from another device cannot address other files. */
export const attachmentNameSchema = z
  .string()
  .regex(new RegExp(`^${UUID_PATTERN}\\.[a-z0-9]{2,4}$`));

export const hlcSchema = z.string().regex(/^[0-9a-f]{12}-[0-9a-f]{4}-[0-9a-f]{12}$/);
