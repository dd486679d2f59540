import { findParentDeclaration } from '../../api/parentDeclarations';

/** Returns the filter for the activities of a record and of the records that belong to it. */
export function buildTimelineQuery(parentType, id) {
  const filterName = findParentDeclaration(parentType)?.timeline?.filterName ?? 'parentId';
  return { [filterName]: id };
}
