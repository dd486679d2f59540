/** The fields of both leads and contacts between whose values a merge lets the user choose. */
export const PERSON_MERGE_FIELDS = ['company', 'jobTitle', 'email', 'phone', 'address', 'ownerId'];
