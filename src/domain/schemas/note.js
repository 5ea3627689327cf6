import * as z from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema, tagsSchema, timestampSchema } from './fields';

/** Fields that are only valid together, so a mutation carries all of them or none. */
export const NOTE_CONTENT_FIELDS = ['body', 'locked', 'lockType', 'salt', 'kdf'];

// Base64 of up to 4 UTF-8 bytes per character, plus the 12-byte nonce and 16-byte tag.
const MAX_CIPHERTEXT_LENGTH = 4 * Math.ceil((4 * LIMITS.noteBodyLength + 28) / 3);

export const noteTextSchema = z.string().max(LIMITS.noteBodyLength, 'validation.noteTooLong');

function isLockedContentValid({ body, lockType, salt, kdf }) {
  const isCiphertext = z.base64().min(1).safeParse(body).success;
  return isCiphertext && lockType !== 'none' && salt !== null && kdf !== null;
}

function isUnlockedContentValid({ lockType, salt, kdf }) {
  return lockType === 'none' && salt === null && kdf === null;
}

/** The note fields that its owner writes. `body` is base64 ciphertext when `locked`. */
export const noteSchema = z
  .strictObject({
    title: createTextSchema(LIMITS.titleLength, 'validation.titleTooLong'),
    body: z.string().max(MAX_CIPHERTEXT_LENGTH, 'validation.noteTooLong'),
    locked: z.boolean(),
    lockType: z.enum(['none', 'password', 'biometric']),
    salt: z.base64().max(64).nullable(),
    kdf: z
      .strictObject({
        algorithm: z.literal('PBKDF2-SHA256'),
        iterations: z.int().min(100_000).max(10_000_000),
      })
      .nullable(),
    tags: tagsSchema,
    pinnedAt: timestampSchema.nullable(),
    conflictOf: idSchema.nullable(),
  })
  .refine((note) => note.locked || noteTextSchema.safeParse(note.body).success, {
    path: ['body'],
    error: 'validation.noteTooLong',
  })
  .refine((note) => (note.locked ? isLockedContentValid(note) : isUnlockedContentValid(note)), {
    path: ['locked'],
  });
