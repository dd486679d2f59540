import { uniqBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { NotFoundError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { findRecords, updateRecords } from '../../core/records/recordStore.js';
import { buildReferenceCondition } from '../../core/records/references.js';
import { contactEntity } from '../../customers/contacts/entities.js';

export const PARTICIPANT_REFERENCE = {
  field: 'participants',
  key: 'contactId',
  entity: 'contacts',
  onDelete: 'keep',
};

function buildParticipantCondition(contactIds) {
  return buildReferenceCondition(
    { ...PARTICIPANT_REFERENCE, model: Opportunity },
    contactEntity,
    contactIds,
  );
}

/** Matches the opportunities that have the contact as their main contact or as a participant. */
export function buildInvolvementCondition(contactId) {
  return { [Op.or]: [{ contactId }, buildParticipantCondition([contactId.toLowerCase()])] };
}

/** Keeps each contact's first entry, and stores a blank role as null. */
export function normalizeParticipants(participants) {
  return uniqBy(participants, (participant) => participant.contactId).map(
    ({ contactId, role }) => ({ contactId, role: role?.trim() || null }),
  );
}

/** Throws NotFoundError unless the workspace has the contact of each participant. */
export async function assertParticipantsExist(context, participants = []) {
  const ids = participants.map((participant) => participant.contactId);
  const contacts = ids.length > 0 ? await findRecords(context, Contact, { id: ids }) : [];

  const missingId = ids.find((id) => !contacts.some((contact) => contact.id === id));
  if (missingId) {
    throw new NotFoundError(`Contact "${missingId}" does not exist`);
  }
}

/** A contact merge can leave an opportunity with two entries for the survivor. */
export async function removeRepeatedParticipants(context, opportunityEvents) {
  for (const { after: opportunity } of opportunityEvents.filter(({ op }) => op === 'update')) {
    const participants = normalizeParticipants(opportunity.participants);
    if (participants.length < opportunity.participants.length) {
      await updateRecords(context, Opportunity, { id: opportunity.id }, { participants });
    }
  }
}

export async function removeDeletedParticipants(context, contactEvents) {
  if (contactEvents[0].op !== 'delete') {
    return;
  }

  const deletedIds = contactEvents.map((event) => event.before.id);
  const condition = buildParticipantCondition(deletedIds);
  for (const opportunity of await findRecords(context, Opportunity, condition, { lock: true })) {
    const participants = opportunity.participants.filter(
      ({ contactId }) => !deletedIds.includes(contactId),
    );
    await updateRecords(context, Opportunity, { id: opportunity.id }, { participants });
  }
}
