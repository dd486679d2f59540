import { t } from 'i18next';
import { toDate } from '../../utils/dates';
import { getDateFormatter } from '../../utils/intlFormatters';

const SCREEN_BY_LINK_ENTITY = {
  campaigns: 'CampaignDetail',
  leads: 'Leads',
  opportunities: 'Opportunities',
  tickets: 'Tickets',
};

export function getRowLabel(section, row) {
  switch (section.key) {
    case 'month':
      return getDateFormatter({ month: 'long', year: 'numeric' }).format(toDate(row.key));
    case 'source':
      return t(`leads:sources.${row.key}`);
    case 'priority':
      return t(`tickets:priorities.${row.key}`);
    case 'owner':
    case 'assignee':
      return row.key === 'none' ? t('unassigned') : row.label;
    default:
      return row.label;
  }
}

/** @param {import('../../api/schema').components['schemas']['ReportRow']} row */
export function getRowRoute({ link: { entity, ...params } }) {
  return { name: SCREEN_BY_LINK_ENTITY[entity], params };
}
