import { formatEnumValue, joinListItems } from '../text/spreadsheetText.js';

/** The last columns of the exports of leads and contacts. */
export const PERSON_EXPORT_COLUMNS = {
  'Job title': (person) => person.jobTitle,
  Address: (person) => person.address,
  'Other emails': (person) => joinListItems(person.otherEmails),
  'Other phones': (person) => joinListItems(person.otherPhones),
  'Email subscription': (person, { findSuppressionReason }) =>
    formatEnumValue(findSuppressionReason(person)),
  ID: (person) => person.id,
};
