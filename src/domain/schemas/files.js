import * as z from 'zod';
import { MIME_TYPES } from '../fileType';
import { FILE_CHUNK_BYTES } from '../limits';
import { idSchema } from './fields';
import { documentAddressSchema } from './requests';

const MAX_CHUNK_BASE64_LENGTH = 4 * Math.ceil(FILE_CHUNK_BYTES / 3);

/** `<ownerId>/<documentId>/<fileId>` */
const fileKeySchema = z.templateLiteral([idSchema, '/', idSchema, '/', idSchema]);

export const fileRequestSchema = z.strictObject({ fileKey: fileKeySchema });

export const uploadChunkRequestSchema = fileRequestSchema.extend({
  mimeType: z.enum(Object.values(MIME_TYPES)),
  sizeBytes: z.int().min(1),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  chunkIndex: z.int().min(0),
  base64: z.string().max(MAX_CHUNK_BASE64_LENGTH).pipe(z.base64()),
});

export const replaceFileRequestSchema = documentAddressSchema
  .extend({
    fileKey: fileKeySchema,
    previewKey: fileKeySchema.nullable(),
    thumbnailKey: fileKeySchema.nullable(),
    pageCount: z.int().min(1).nullable(),
    expectedFileKey: fileKeySchema.nullable().optional(),
  })
  .refine(
    ({ fileKey, previewKey, thumbnailKey }) => ![previewKey, thumbnailKey].includes(fileKey),
    {
      path: ['fileKey'],
    },
  );

export const restoreFileRequestSchema = fileRequestSchema.extend({ documentId: idSchema });
