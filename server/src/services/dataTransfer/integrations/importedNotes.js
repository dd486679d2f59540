import { compact } from 'es-toolkit';
import { Activity } from '../../../models/Activity.js';
import { toStorableText } from '../../core/records/normalization.js';
import {
  findRecords,
  generateRecordId,
  insertRecords,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { convertHtmlToText } from '../../core/text/htmlText.js';
import { loadLinkedRecords, loadLinkTargets } from './linkedRecords.js';
import { findLinks, insertLinks, mapLinksByExternalId } from './links.js';
import { RECORD_TYPES } from './recordTypes.js';

const MAX_BODY_LENGTH = 100_000;

async function buildBody({ text, html }) {
  const paragraphs = compact([text, html && (await convertHtmlToText(html))]);
  return toStorableText(paragraphs.join('\n\n').slice(0, MAX_BODY_LENGTH));
}

/** Locks the notes' parents, and returns a function that finds the first imported one of a note. */
async function lockParents(context, notes) {
  const references = notes.flatMap((note) => note.parents).filter((parent) => parent.externalId);
  const listIds = (type) =>
    references.filter(({ recordType }) => recordType === type).map(({ externalId }) => externalId);
  const parentsByKey = new Map();

  // A note on a vendor contact that is only a lead in Tercet goes to that lead.
  const leadLinks = await findLinks(context, { externalContactId: listIds('contact') });
  for (const { link, record } of await loadLinkTargets(context, 'lead', leadLinks, {
    lock: true,
  })) {
    parentsByKey.set(`contact:${link.externalContactId}`, { type: 'lead', record });
  }
  for (const type of Object.keys(RECORD_TYPES)) {
    const records = await loadLinkedRecords(context, type, listIds(type), { lock: true });
    records.forEach((record, id) => parentsByKey.set(`${type}:${id}`, { type, record }));
  }

  return ({ parents }) =>
    parents
      .map(({ recordType, externalId }) => parentsByKey.get(`${recordType}:${externalId}`))
      .find(Boolean);
}

/** A note that a file import already brought is linked, not repeated. */
async function insertNotes(context, notes) {
  const findParent = await lockParents(context, notes);
  const attachedNotes = notes.filter(findParent);
  const storedNotes = await findRecords(context, Activity, {
    parentId: attachedNotes.map((note) => findParent(note).record.id),
    kind: 'note',
    event: null,
  });
  const storedLinks = await findLinks(context, { recordId: storedNotes.map(({ id }) => id) });
  const linkedIds = new Set(storedLinks.map((link) => link.recordId));

  const activities = [];
  const links = [];
  for (const note of attachedNotes) {
    const { type, record } = findParent(note);
    const storedNote = storedNotes.find(
      ({ id, parentId, body }) =>
        parentId === record.id && body === note.body && !linkedIds.has(id),
    );
    const id = storedNote?.id ?? generateRecordId();
    linkedIds.add(id);
    links.push({ recordType: 'note', externalId: note.externalId, recordId: id });
    if (!storedNote) {
      activities.push({
        id,
        kind: 'note',
        body: note.body,
        parentType: type,
        parentId: record.id,
        parentOwnerId: record.ownerId ?? null,
        byMemberId: context.sync.memberByOwnerId.get(note.externalOwnerId)?.id ?? null,
        at: note.createdAt,
        createdAt: note.createdAt,
        updatedAt: note.modifiedAt,
      });
    }
  }
  await insertRecords(context, Activity, activities);
  await insertLinks(context, links);
}

async function updateNote(context, link, { body, modifiedAt }) {
  const [activity] = await findRecords(context, Activity, { id: link.recordId }, { lock: true });
  if (activity && activity.body !== body && activity.updatedAt <= modifiedAt) {
    await saveRecordChanges({ ...context, editedAt: modifiedAt }, Activity, activity, { body });
  }
}

/** Puts each note on the timeline of one imported record. The newer edit of a note wins. */
export async function importVendorNotes(context, vendorNotes) {
  const externalIds = vendorNotes.map((note) => note.externalId);
  const links = await mapLinksByExternalId(context, 'note', externalIds);

  const newNotes = [];
  for (const vendorNote of vendorNotes) {
    const note = { ...vendorNote, body: await buildBody(vendorNote) };
    const link = links.get(note.externalId);
    if (note.body && link) {
      await updateNote(context, link, note);
    } else if (note.body) {
      newNotes.push(note);
    }
  }
  await insertNotes(context, newNotes);
}
