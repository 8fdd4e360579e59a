import { z } from 'zod';

export const MAX_UPLOAD_GB = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_GB * 1e9;

/** The multipart fields beside `file` in `POST /imports/file`. */
export const uploadFieldsSchema = z.object({
  /** Sets the athlete's switch. */
  includeWalks: z.stringbool('must be true or false').optional(),
  /** For the report, where a phone sends a copy under a made-up name. */
  name: z.string().optional(),
});
