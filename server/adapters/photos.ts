import { photoLimits } from '@erp/core/schemas/media';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { invalid, tooLarge } from '../failure';

const LONGEST_SIDE = 800;

// Only the formats of photos: an SVG is a program, and can take any time to draw.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}`),
});
sharp.cache(false);
const takeTurn = pLimit(2);

function notAPhoto(): never {
  throw invalid(
    'file',
    'not_a_photo',
    'This file is not a photo: use JPEG, PNG, WebP, GIF or AVIF',
  );
}

/** A small upright JPEG of a photo, with nothing of where or how it was taken. */
export const shrinkPhoto = (path: string) =>
  takeTurn(async () => {
    const { megapixels } = photoLimits;
    const photo = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    const { width, height } = await photo.metadata().catch(notAPhoto);
    if (width * height > megapixels * 1e6) {
      const message = `The photo has more than ${megapixels} megapixels`;
      throw tooLarge('photo_too_large', message, { field: 'file', details: { megapixels } });
    }
    return photo
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80, mozjpeg: true })
      .toBuffer()
      .catch(notAPhoto);
  });
