import { object, string, type ObjectSchema } from 'yup';
import { createIntegerSchema, idSchema, textSchema, timestampSchema } from '../records/fieldSchemas';
import type { Timestamp } from '../time/timestamp';

/** 20 MB in binary units, so that a file which any file manager shows as 20 MB is accepted. */
export const MAX_ATTACHMENT_BYTES = 20 * 1024 * 1024;

const ATTACHMENT_OWNER_TYPES = ['observation', 'document'] as const;
export type AttachmentOwnerType = (typeof ATTACHMENT_OWNER_TYPES)[number];

export interface Attachment {
  id: string;
  ownerType: AttachmentOwnerType;
  ownerId: string;
  /** A `FileStore` path. */
  fileUri: string;
  mimeType: string;
  width: number | null;
  height: number | null;
  sizeBytes: number;
  createdAt: Timestamp;
}

const pixelCountSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER).nullable().default(null);

export const attachmentSchema: ObjectSchema<Attachment> = object({
  id: idSchema,
  ownerType: string().defined().oneOf(ATTACHMENT_OWNER_TYPES),
  ownerId: idSchema,
  fileUri: textSchema,
  mimeType: string().required(),
  width: pixelCountSchema,
  height: pixelCountSchema,
  sizeBytes: createIntegerSchema(1, MAX_ATTACHMENT_BYTES),
  createdAt: timestampSchema,
}).strict();
