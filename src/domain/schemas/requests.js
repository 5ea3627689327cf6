import * as z from 'zod';
import { isValidTimeZone } from '../time';
import { idSchema } from './fields';

export const emptyRequestSchema = z.strictObject({});

/** Document ids are unique only within an account, so a request names the owner too. */
export const documentAddressSchema = z.strictObject({ ownerId: idSchema, documentId: idSchema });

export const deleteRecordRequestSchema = z.strictObject({
  id: idSchema,
  deviceId: idSchema,
  mutationId: z.int().min(0),
  baseRevision: z.int().min(0),
});

/**
 * `changes` is validated together with the stored record, by `applyChanges`. `fieldMutationIds`
 * names the mutation that made each change; by default that is `mutationId`.
 */
export const saveRecordRequestSchema = deleteRecordRequestSchema.extend({
  changes: z.record(z.string(), z.unknown()),
  fieldMutationIds: z.record(z.string(), z.int().min(0)).optional(),
});

export const listChangesRequestSchema = z.strictObject({ cursor: z.int().min(0) });

export const accountStatusRequestSchema = z.strictObject({ userId: idSchema });

export const pushTokenRequestSchema = z.strictObject({
  token: z
    .string()
    .regex(/^[!-~]{1,1024}$/)
    .nullable(),
  timeZone: z.string().max(64).pipe(z.string().refine(isValidTimeZone)),
});
