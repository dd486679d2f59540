import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Column, Notice, SectionTitle, Typography } from '../../../design-system';
import { formatChangedValue } from '../integrationPresentation';
import { RecordCounts } from './RecordCounts';
import { SyncedRecordCard } from './SyncedRecordCard';

function Explanation({ children }) {
  return (
    <Typography variant="label" color="textSecondary">
      {children}
    </Typography>
  );
}

function FieldChange({ change: { field, oldValue, newValue } }) {
  const { t } = useTranslation('integrations');
  const { currency } = useProfile().workspace;

  return (
    <Column>
      <Typography variant="caption" color="textTertiary">
        {t(`writeBack.fields.${field}`)}
      </Typography>
      <Explanation>
        {`${formatChangedValue(field, oldValue, currency)} → `}
        <Typography variant="labelStrong">
          {formatChangedValue(field, newValue, currency)}
        </Typography>
      </Explanation>
    </Column>
  );
}

/** @param {{ preview: import('../../../api/schema').components['schemas']['WriteBackPreview'] }} props */
export function WriteBackPreview({ preview: { unsentCounts, updateCount, updates }, vendor }) {
  const { t } = useTranslation('integrations');
  const unlistedCount = updateCount - updates.length;

  return (
    <>
      <Notice tone="success" icon={ShieldCheck} message={t('writeBack.assurance', { vendor })} />

      <SectionTitle title={t('writeBack.createsTitle')} />
      <Explanation>{t('writeBack.createsHint', { vendor })}</Explanation>
      <RecordCounts counts={unsentCounts} />

      <SectionTitle title={t('writeBack.updatesTitle')} />
      <Explanation>{t('writeBack.updatesHint', { count: updateCount, vendor })}</Explanation>
      {updates.map((update) => (
        <SyncedRecordCard key={update.recordId} record={update}>
          {update.changes.map((change) => (
            <FieldChange key={change.field} change={change} />
          ))}
        </SyncedRecordCard>
      ))}
      {unlistedCount > 0 && (
        <Explanation>{t('writeBack.unlisted', { count: unlistedCount })}</Explanation>
      )}
    </>
  );
}
