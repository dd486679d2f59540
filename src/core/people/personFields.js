/** The fields of both leads and contacts between whose values a merge lets the user choose. */
export const MERGEABLE_PERSON_FIELDS = [
  'company',
  'jobTitle',
  'email',
  'phone',
  'address',
  'ownerId',
];
