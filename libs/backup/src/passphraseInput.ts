import { countCharacters } from '@covey/domain';
import { z } from 'zod';

export const MIN_PASSPHRASE_LENGTH = 12;

export const newPassphraseInputSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        (text) => countCharacters(text.normalize('NFC')) >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      )
      // Nobody who writes a passphrase down records such a space.
      .refine((text) => text === text.trim(), 'Remove the space at the start or end.'),
    confirmation: z.string(),
  })
  .refine(
    ({ passphrase, confirmation }) => passphrase.normalize('NFC') === confirmation.normalize('NFC'),
    {
      path: ['confirmation'],
      error: 'The two passphrases don’t match.',
    },
  );

export type NewPassphraseInput = z.input<typeof newPassphraseInputSchema>;

export const passphraseInputSchema = z.object({
  passphrase: z.string().trim().min(1, 'Enter the passphrase.'),
});

export type PassphraseInput = z.input<typeof passphraseInputSchema>;
