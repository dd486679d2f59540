import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useMemberOptions } from '../../../core/members/hooks';
import { FormScreen, SelectField } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { listAssignableRoles } from '../roles';
import { OpenRecordList } from './OpenRecordList';

const NO_TARGET = 'none';

/** `onSubmit` receives the new owner's member id, or null to leave the records unassigned. */
export function ReassignmentForm({ member, openRecordCounts, onSubmit }) {
  const { t } = useTranslation('members');
  const offlineReason = useOfflineReason();
  const roles = useMemo(() => listAssignableRoles(openRecordCounts), [openRecordCounts]);
  const memberOptions = useMemberOptions(roles);
  const form = useForm({
    resolver: yupResolver(object({ target: string().required(t('reassign.targetRequired')) })),
    defaultValues: { target: '' },
  });

  const targetOptions = [
    { value: NO_TARGET, label: t('reassign.nobody'), description: t('reassign.nobodyDescription') },
    ...memberOptions.filter((option) => option.value !== member.id),
  ];

  return (
    <FormScreen
      title={t('reassign.title')}
      form={form}
      submitLabel={t('reassign.submit')}
      onSubmit={({ target }) => onSubmit(target === NO_TARGET ? null : target)}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ MEMBER_NOT_ASSIGNABLE: 'target' }}
    >
      <OpenRecordList member={member} openRecordCounts={openRecordCounts} />
      <SelectField
        form={form}
        name="target"
        label={t('fields.target')}
        hint={t('reassign.targetHint')}
        options={targetOptions}
      />
    </FormScreen>
  );
}
