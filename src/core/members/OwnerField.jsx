import { useTranslation } from 'react-i18next';
import { SelectField } from '../../design-system';
import { useOwnerOptions } from './hooks';

/** Offers the members who may edit `entity`. `noOwnerLabel` replaces "Unassigned". */
export function OwnerField({ form, entity, currentOwnerId, noOwnerLabel }) {
  const { t } = useTranslation();
  const memberOptions = useOwnerOptions(entity, currentOwnerId);
  const noOwnerOption = { value: null, label: noOwnerLabel ?? t('unassigned') };

  return (
    <SelectField
      form={form}
      name="ownerId"
      label={t('owner')}
      options={[noOwnerOption, ...memberOptions]}
    />
  );
}
