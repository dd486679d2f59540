import { NotFoundError, ValidationError } from '../../../errors.js';
import { Attachment } from '../../../models/Attachment.js';
import { attachUploads, WORKSPACE_PARENT_ENTITY } from '../files/attachments.js';
import { convertStoredImage } from '../files/photos.js';
import { deleteRecords, findRecord, updateRecords } from '../records/recordStore.js';
import { findSystemContextBySlug } from '../workspaces/workspaceLookup.js';
import { MAX_INPUT_PIXEL_COUNT } from './imageConversion.js';

const LOGO_FORMATS = ['png', 'jpeg', 'webp'];
const LOGO_BOUNDS = { width: 720, height: 240, fit: 'inside', withoutEnlargement: true };

/** Returns a small PNG without metadata, which pages, mail and pdfkit all accept. */
async function convertLogo(content) {
  const { default: sharp } = await import('sharp');
  try {
    const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
    const { format } = await image.metadata();
    if (!LOGO_FORMATS.includes(format)) {
      throw new TypeError(`format is "${format}"`);
    }
    return await image.autoOrient().resize(LOGO_BOUNDS).png().toBuffer();
  } catch (error) {
    throw new ValidationError(
      'INVALID_LOGO',
      'logoId',
      `logoId must name a PNG, JPEG or WebP image: ${error.message}`,
    );
  }
}

/** Makes the upload `logoId` the workspace's file, and deletes the previous logo. */
export async function replaceLogo(context, logoId) {
  const { id: parentId, logoId: previousId } = context.workspace;
  if (logoId === previousId) {
    return;
  }

  if (logoId) {
    await attachUploads(context, { parentEntity: WORKSPACE_PARENT_ENTITY, parentId }, [logoId]);
    const content = await convertStoredImage(context, logoId, convertLogo);
    const values = {
      content,
      size: content.length,
      contentType: 'image/png',
      fileName: 'logo.png',
    };
    await updateRecords(context, Attachment, { id: logoId }, values);
  }
  if (previousId) {
    await deleteRecords(context, Attachment, { id: previousId });
  }
}

export async function loadLogo(context) {
  const { logoId } = context.workspace;
  const attachment = logoId && (await findRecord(context, Attachment, { id: logoId }));
  return attachment?.content ?? null;
}

export async function getPublicLogo(workspaceSlug) {
  const context = await findSystemContextBySlug(workspaceSlug, 'account');
  const logo = context && (await loadLogo(context));
  if (!logo) {
    throw new NotFoundError(`Workspace "${workspaceSlug}" has no logo`);
  }
  return logo;
}
