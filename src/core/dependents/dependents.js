import { listDependentDeclarations } from '../../api/entityDeclarations';
import { useWorkspaceSync } from '../../sync/syncHooks';

/**
 * The records that are about to change.
 * @typedef {object} Dependency
 * @property {string[]} ids
 * @property {RegExp} [linkPattern] Matches their public URLs in a text.
 */

/** @param {Dependency} dependency */
function dependsOn({ fields, condition = {}, linkFields = [] }, record, { ids, linkPattern }) {
  // A link that has gone out outlives `condition`.
  if (linkPattern && linkFields.some((field) => linkPattern.test(record[field]))) {
    return true;
  }
  if (!Object.entries(condition).every(([field, values]) => values.includes(record[field]))) {
    return false;
  }
  const valuesJson = JSON.stringify(fields.map((field) => record[field]));
  return ids.some((id) => valuesJson.includes(id));
}

/**
 * Returns `listDependents(dependency)`, which lists `{ entity, record }` for each record on the
 * phone that relies on it.
 */
export function useDependentLookup() {
  const { getRecordView } = useWorkspaceSync();

  return (dependency) =>
    listDependentDeclarations().flatMap(({ entity, ...declaration }) =>
      getRecordView(entity)
        .records.filter((record) => !dependency.ids.includes(record.id))
        .filter((record) => dependsOn(declaration, record, dependency))
        .map((record) => ({ entity, record })),
    );
}
