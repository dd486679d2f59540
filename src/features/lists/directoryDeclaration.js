import {
  buildAddTagsAction,
  buildAssignAction,
  buildDeleteAction,
  buildRemoveTagAction,
} from '../../core/lists/selection/bulkActions';

/**
 * @param {'contacts' | 'companies'} entity
 * @returns {import('../../core/lists/filters/listFilters').ListDeclaration}
 */
export function buildDirectoryDeclaration(entity) {
  return {
    entity,
    sorts: [
      { value: 'name', labelKey: 'lists:sorts.name' },
      { value: 'newest', labelKey: 'lists:sorts.newest' },
    ],
    bulkActions: [
      buildAssignAction(`${entity}.edit`),
      buildAddTagsAction(`${entity}.tag`),
      buildRemoveTagAction(`${entity}.tag`),
      buildDeleteAction(`${entity}.delete`, `${entity}:recordType.list.deleteMessage`),
    ],
  };
}
