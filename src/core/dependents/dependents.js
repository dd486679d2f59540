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
  const serializeValues = (names) => JSON.stringify(names.map((field) => record[field]));

  // A link that has gone out outlives `condition`.
  if (linkPattern?.test(serializeValues(linkFields))) {
    return true;
  }
  if (!Object.entries(condition).every(([field, values]) => values.includes(record[field]))) {
    return false;
  }
  const valuesJson = serializeValues(fields);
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
