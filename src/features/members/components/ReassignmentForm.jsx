import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import {
  FormScreen,
  ListGroup,
  ListItem,
  SelectField,
  Typography,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { formatNumber } from '../../../utils/numbers';
import { useFeatureEntries } from '../../featureRegistry';
import { reassignOpenRecords } from '../api';
import { useMemberOptions } from '../hooks';
import { listAssignableRoles } from '../roles';

const NO_TARGET = 'none';

export function ReassignmentForm({ member: { id, displayName: name }, openRecordCounts }) {
  const { t } = useTranslation('members');
  const { api, requestSync } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const recordTypes = useFeatureEntries('recordTypes');
  const roles = useMemo(() => listAssignableRoles(openRecordCounts), [openRecordCounts]);
  const memberOptions = useMemberOptions(roles);
  const form = useForm({
    resolver: yupResolver(object({ target: string().required(t('reassign.targetRequired')) })),
    defaultValues: { target: '' },
  });

  const targetOptions = [
    { value: NO_TARGET, label: t('reassign.nobody'), description: t('reassign.nobodyDescription') },
    ...memberOptions.filter((option) => option.value !== id),
  ];

  async function reassignRecords({ target }) {
    await reassignOpenRecords(api, id, target === NO_TARGET ? null : target);
    requestSync();
    showSuccess(t('reassign.started', { name }));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('reassign.title')}
      form={form}
      submitLabel={t('reassign.submit')}
      onSubmit={reassignRecords}
      disabledReason={offlineReason}
      fieldsByErrorCode={{ MEMBER_NOT_ASSIGNABLE: 'target' }}
    >
      <ListGroup title={t('reassign.ownedBy', { name })}>
        {openRecordCounts.map(({ entity, recordCount }) => (
          <ListItem
            key={entity}
            title={t(`reassign.entities.${entity}`)}
            icon={recordTypes.find((recordType) => recordType.entity === entity)?.icon}
            trailing={<Typography variant="amount">{formatNumber(recordCount)}</Typography>}
          />
        ))}
      </ListGroup>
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
