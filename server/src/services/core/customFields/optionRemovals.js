import { differenceBy, intersection } from 'es-toolkit';
import { lockDependents } from '../records/dependents.js';
import { listRecordEntities } from '../records/entityRegistry.js';
import { toComparableText } from '../records/normalization.js';
import { listNamedOptions } from './formerOptions.js';

/** Call it after applyOptionRenames, so that no dependent still names a renamed option. */
export async function applyOptionRemovals(context, customField, previousOptions) {
  const removedOptions = differenceBy(previousOptions, customField.options, toComparableText);
  if (removedOptions.length === 0) {
    return;
  }

  const entities = listRecordEntities().filter(({ dependent }) => dependent?.handleOptionLoss);
  for (const entity of entities) {
    for (const record of await lockDependents(context, entity, customField.id)) {
      const namedOptions = listNamedOptions(entity, record, customField);
      if (intersection(namedOptions, removedOptions).length > 0) {
        await entity.dependent.handleOptionLoss(context, record);
      }
    }
  }
}
