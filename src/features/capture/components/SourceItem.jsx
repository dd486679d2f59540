import { useTranslation } from 'react-i18next';
import { ListItem, SyncMarker, Toggle, useAction, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { LEAD_SOURCE_ICONS } from '../../leads/leadPresentation';
import { useSourceStatusText } from '../hooks';

/** A source's status and its switch. Other props go to ListItem. */
export function SourceItem({ source, ...itemProps }) {
  const { t } = useTranslation('capture');
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const statusText = useSourceStatusText(source);
  const { name } = source;

  const [setEnabled] = useAction(async (enabled) => {
    await updateRecord('capture-sources', source, { enabled });
    showSuccess(t(enabled ? 'enabled' : 'disabled', { name }));
  });

  return (
    <ListItem
      icon={LEAD_SOURCE_ICONS[source.kind]}
      tone={source.enabled ? 'primary' : 'neutral'}
      title={name}
      description={statusText}
      trailing={<SyncMarker record={source} />}
      control={
        <Toggle label={t('toggle', { name })} value={source.enabled} onChange={setEnabled} />
      }
      {...itemProps}
    />
  );
}
