/** Lists the email addresses of a record, the main one first. */
export function listEmails({ email, otherEmails = [] }) {
  return [email, ...otherEmails].filter(Boolean);
}

/** Compares each address without regard to case. A blank `email` matches no record. */
export function hasEmail(record, email) {
  return (
    Boolean(email) &&
    listEmails(record).some((address) => address.toLowerCase() === email.toLowerCase())
  );
}

/** Returns the record that has one of `person`'s addresses. Like the server, it tries them in order. */
export function findRecordByEmails(records, person) {
  return listEmails(person)
    .map((email) => records.find((record) => hasEmail(record, email)))
    .find(Boolean);
}

/** The server does not hold a rejected edit, so its email is still available. */
export function hasDuplicateEmail(otherRecord, { id, email }) {
  return (
    otherRecord.id !== id && otherRecord.syncStatus !== 'rejected' && hasEmail(otherRecord, email)
  );
}
