import * as z from 'zod';

export const NOTE_KDF = { algorithm: 'PBKDF2-SHA256', iterations: 100_000 };
export const NOTE_SALT_BYTES = 16;
export const MAX_FAILED_UNLOCK_COUNT = 5;
export const UNLOCK_WAIT_MS = 60_000;

/** The content fields, other than `body`, of a note with no lock. */
export const NO_LOCK_FIELDS = { locked: false, lockType: 'none', salt: null, kdf: null };

const passwordSchema = z.string().normalize('NFC').min(1, 'validation.passwordRequired');

export const unlockFormSchema = z.object({ password: passwordSchema });

export const lockFormSchema = z
  .object({
    password: passwordSchema,
    confirmation: z.string().normalize('NFC'),
    usesBiometrics: z.boolean(),
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: 'validation.passwordMismatch',
  });
