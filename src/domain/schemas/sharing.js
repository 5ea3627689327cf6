import * as z from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema, idSchema } from './fields';
import { documentAddressSchema } from './requests';

export const LINK_EXPIRY_DAYS = [1, 7, 30];
export const GRANT_PERMISSIONS = ['view', 'edit'];

export const grantFormSchema = z.strictObject({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(254, 'validation.emailInvalid')
    .pipe(z.email('validation.emailInvalid')),
  permission: z.enum(GRANT_PERMISSIONS),
});

export const commentFormSchema = z.strictObject({
  body: createTextSchema(LIMITS.commentLength, 'validation.commentTooLong').min(
    1,
    'validation.commentRequired',
  ),
});

export const grantAccessRequestSchema = documentAddressSchema.extend({
  ...grantFormSchema.shape,
  expectedRevocationCount: z.int().min(0).default(0),
});
export const revokeGrantRequestSchema = documentAddressSchema.extend({ recipientUserId: idSchema });

export const revokeLinkRequestSchema = documentAddressSchema.extend({ linkId: idSchema });
export const createLinkRequestSchema = revokeLinkRequestSchema.extend({
  expiresInDays: z.literal(LINK_EXPIRY_DAYS),
});

export const listSharedRequestSchema = z.strictObject({
  cursor: z
    .string()
    .regex(/^[\w-]{1,400}$/)
    .nullable()
    .default(null),
});

export const addCommentRequestSchema = documentAddressSchema.extend({
  commentId: idSchema,
  ...commentFormSchema.shape,
});
export const listCommentsRequestSchema = documentAddressSchema.extend({
  cursor: z.int().min(1).nullable().default(null),
});
