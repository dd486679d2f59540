import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';

const nameRule = buildRequiredTextRule('WorkspaceCreate.name').trim();

export const creationResolver = yupResolver(object({ name: nameRule }));

export const detailsResolver = yupResolver(
  object({
    name: nameRule,
    postalAddress: buildOptionalTextRule('WorkspaceUpdate.postalAddress').trim(),
  }),
);

export function buildDeletionResolver(workspaceName) {
  const matchingNameRule = string().test(
    'matchesName',
    () => t('workspaces:delete.nameMismatch', { name: workspaceName }),
    (typedName) => typedName.trim().normalize() === workspaceName.normalize(),
  );
  return yupResolver(object({ name: matchingNameRule }));
}

/** Leaves out unchanged fields, so that a save cannot undo a teammate's concurrent edit. */
export function pickChangedValues(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(([field, value]) => value !== initialValues[field]),
  );
}
