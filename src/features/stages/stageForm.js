import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object } from 'yup';
import { buildIntegerRule, buildRequiredTextRule } from '../../api/validation';

function isNameUnused(name, { options }) {
  return options.context.otherStages.every(
    (stage) => stage.name.toLowerCase() !== name.toLowerCase(),
  );
}

/** Needs the form context `{ otherStages }`. */
export const stageResolver = yupResolver(
  object({
    name: buildRequiredTextRule('StageFields.name')
      .trim()
      .test('unused', () => t('errors:DUPLICATE_STAGE'), isNameUnused),
    probability: buildIntegerRule('StageFields.probability'),
  }),
);
