import { z } from 'zod';
import { text } from './common';

export const photoLimits = { megabytes: 15, megapixels: 120 };

/** A path on the server, which anyone who has it can open and nobody can guess. */
export const uploadedPhoto = z.object({ url: z.string() });

/** Null takes the photo away. */
export const itemPhoto = z.strictObject({ url: text().nullable() });
