import { randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { ConflictError } from '../../../errors.js';
import { CaptureSource } from '../../../models/CaptureSource.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  deleteRecords,
  findRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { buildConsentValue } from './formConsent.js';
import { recordSlugUse } from './formSlugs.js';

const SLUG_BYTE_COUNT = 10;

export function buildFormUrl(workspace, slug) {
  return `${settings.publicUrl}/public/forms/${slug}?workspace=${workspace.slug}`;
}

export function addSourceAddresses({ workspace }, sources) {
  return sources.map((source) => ({
    ...source,
    url: source.slug ? buildFormUrl(workspace, source.slug) : null,
    consentValue: buildConsentValue(source),
  }));
}

export async function createWebForm(context, values) {
  const slug = randomBytes(SLUG_BYTE_COUNT).toString('hex');
  await recordSlugUse(context, slug);

  return insertRecord(context, CaptureSource, {
    ...normalizeRecordValues(CaptureSource, values),
    kind: 'web_form',
    slug,
  });
}

export function updateCaptureSource(context, source, changes) {
  return saveRecordChanges(
    context,
    CaptureSource,
    source,
    normalizeRecordValues(CaptureSource, changes),
  );
}

export async function deleteWebForm(context, source) {
  if (source.kind !== 'web_form') {
    throw new ConflictError(
      'SOURCE_NOT_DELETABLE',
      `captureSource.kind must be "web_form", received "${source.kind}"`,
    );
  }
  await deleteRecords(context, CaptureSource, { id: source.id });
}

export function createEmailSource(context) {
  return insertRecord(context, CaptureSource, { kind: 'email', name: 'Inbound email' });
}

export function findEnabledEmailSource(context) {
  return findRecord(context, CaptureSource, { kind: 'email', enabled: true });
}
