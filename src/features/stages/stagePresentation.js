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
