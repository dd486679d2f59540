import { ValidationError } from '../../../errors.js';

const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
export const MAX_INPUT_PIXEL_COUNT = 64_000_000;
const CONVERSION_TIMEOUT_SECONDS = 20;

// Twice the width of an email, and the width that the social networks ask for.
const IMAGE_BOUNDS = { width: 1200, height: 2400, fit: 'inside', withoutEnlargement: true };

// Outlook and LinkedIn take no WebP.
const OPTIONS_BY_EXTENSION = {
  jpg: { quality: 82, progressive: true, chromaSubsampling: '4:4:4' },
  png: { palette: true, effort: 2 },
  gif: { effort: 1 },
};

async function chooseExtension(image, { format, hasAlpha }) {
  if (format === 'gif') {
    return 'gif';
  }
  return hasAlpha && !(await image.stats()).isOpaque ? 'png' : 'jpg';
}

async function encodeImage(content) {
  const { default: sharp } = await import('sharp');
  const metadata = await sharp(content).metadata();
  if (!INPUT_FORMATS.includes(metadata.format)) {
    throw new TypeError(`format is "${metadata.format}"`);
  }

  const image = sharp(content, {
    animated: metadata.format === 'gif',
    failOn: 'error',
    limitInputPixels: MAX_INPUT_PIXEL_COUNT,
  });
  const extension = await chooseExtension(image, metadata);
  const { data, info } = await image
    .autoOrient()
    .resize(IMAGE_BOUNDS)
    .toFormat(extension, OPTIONS_BY_EXTENSION[extension])
    .timeout({ seconds: CONVERSION_TIMEOUT_SECONDS })
    .toBuffer({ resolveWithObject: true });

  return { content: data, extension, width: info.width, height: info.pageHeight ?? info.height };
}

/**
 * Returns `{ content, extension, width, height }` for an upright, small copy. sharp writes no
 * metadata, such as a photo's location, unless it is asked to.
 */
export async function convertImage(content) {
  try {
    return await encodeImage(content);
  } catch (error) {
    throw new ValidationError(
      'INVALID_IMAGE',
      'file',
      `file must be a JPEG, PNG, WebP or GIF of at most ${MAX_INPUT_PIXEL_COUNT} pixels: ${error.message}`,
    );
  }
}
