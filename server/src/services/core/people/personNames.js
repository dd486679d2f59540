export function getLeadName(lead) {
  return [lead.firstName, lead.lastName].filter(Boolean).join(' ') || lead.company;
}

/** The first word is the first name, unless it is the only word. */
export function splitFullName(fullName) {
  const [firstWord, ...otherWords] = fullName.trim().split(/\s+/);
  if (otherWords.length === 0) {
    return { firstName: '', lastName: firstWord };
  }
  return { firstName: firstWord, lastName: otherWords.join(' ') };
}

/** Capture stores a missing name as the email address, which must not appear in a greeting. */
export function clearPlaceholderNames(person) {
  return person.name === person.email
    ? { ...person, name: '', firstName: '', lastName: '' }
    : person;
}
