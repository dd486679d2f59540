import declarationsByEntity from './entities.json';

/**
 * The server's declarations of the entities that can have activities.
 * @type {{ entity: string, parentType: string, editPermission?: string, isSearchable?: boolean,
 *   timeline?: { filterName: string, entities: string[] } }[]}
 */
export const PARENT_DECLARATIONS = Object.entries(declarationsByEntity)
  .map(([entity, declaration]) => ({ entity, ...declaration }))
  .filter(({ parentType }) => parentType);

export function findParentDeclaration(parentType) {
  return PARENT_DECLARATIONS.find((declaration) => declaration.parentType === parentType);
}
