import { t } from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Handshake from 'lucide-react-native/icons/handshake';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';

/** Starting points that fit any workspace, because they name no stage, member or template. */
export function listPresets() {
  const presets = [
    {
      key: 'hotLeads',
      icon: Flame,
      tone: 'warning',
      trigger: 'lead_created',
      conditions: [{ field: 'score', operator: 'at_least', value: 60 }],
      actions: [
        { type: 'add_tag', tag: t('workflows:presets.hotLeads.tag') },
        { type: 'create_task', body: t('workflows:presets.hotLeads.task'), dueInHours: 4 },
      ],
    },
    {
      key: 'largeOpportunities',
      icon: Handshake,
      tone: 'success',
      trigger: 'stage_changed',
      conditions: [{ field: 'amount', operator: 'at_least', value: '10000.00' }],
      actions: [
        { type: 'add_tag', tag: t('workflows:presets.largeOpportunities.tag') },
        {
          type: 'create_task',
          body: t('workflows:presets.largeOpportunities.task'),
          dueInHours: 48,
        },
      ],
    },
    {
      key: 'complaints',
      icon: Flag,
      tone: 'danger',
      trigger: 'ticket_created',
      conditions: [
        { field: 'type', operator: 'equals', value: 'complaint' },
        { field: 'priority', operator: 'not_equals', value: 'urgent' },
      ],
      actions: [{ type: 'set_field', field: 'priority', value: 'high' }],
    },
    {
      key: 'urgentTickets',
      icon: HeartHandshake,
      tone: 'info',
      trigger: 'ticket_resolved',
      conditions: [{ field: 'priority', operator: 'equals', value: 'urgent' }],
      actions: [
        { type: 'create_task', body: t('workflows:presets.urgentTickets.task'), dueInHours: 72 },
      ],
    },
  ];

  return presets.map((preset) => ({
    ...preset,
    name: t(`workflows:presets.${preset.key}.name`),
    description: t(`workflows:presets.${preset.key}.description`),
  }));
}
