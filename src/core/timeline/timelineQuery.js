const FILTER_NAME_BY_PARENT_TYPE = {
  company: 'companyId',
  contact: 'contactId',
  opportunity: 'opportunityId',
};

/** Returns the filter for the activities of a record and of the records that belong to it. */
export function buildTimelineQuery(parentType, id) {
  return { [FILTER_NAME_BY_PARENT_TYPE[parentType] ?? 'parentId']: id };
}
