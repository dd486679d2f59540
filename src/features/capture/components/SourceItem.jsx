import { useTranslation } from 'react-i18next';
import {
  APPEARANCE_BY_VENDOR,
  ListItem,
  SyncMarker,
  Toggle,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { LEAD_SOURCE_ICONS } from '../../leads/leadPresentation';
import { useSourceConnection, useSourceStatusText } from '../hooks';

/** A source's status and its switch. Other props go to ListItem. */
export function SourceItem({ source, ...itemProps }) {
  const { t } = useTranslation('capture');
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const statusText = useSourceStatusText(source);
  const connection = useSourceConnection(source);
  const { name } = source;
  const { icon, tone } = connection
    ? APPEARANCE_BY_VENDOR[connection.provider]
    : { icon: LEAD_SOURCE_ICONS[source.kind], tone: 'primary' };

  const [setEnabled] = useAction(async (enabled) => {
    await updateRecord('capture-sources', source, { enabled });
    showSuccess(t(enabled ? 'enabled' : 'disabled', { name }));
  });

  return (
    <ListItem
      icon={icon}
      tone={source.enabled ? tone : 'neutral'}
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
