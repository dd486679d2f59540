import { formatRate } from '../../utils/numbers';

export function formatProbability(probability) {
  return formatRate(probability / 100);
}

export function listStageOptions(stages) {
  return stages.map(({ id, name, probability }) => ({
    value: id,
    label: name,
    detail: formatProbability(probability),
  }));
}

/** Returns `stages` with the one at `fromIndex` moved to `toIndex`. */
export function reorderStages(stages, fromIndex, toIndex) {
  const orderedStages = stages.filter((_, index) => index !== fromIndex);
  orderedStages.splice(toIndex, 0, stages[fromIndex]);
  return orderedStages;
}
