import { t } from 'i18next';
import { toDate } from '../../utils/dates';
import { getDateFormatter } from '../../utils/intlFormatters';

export function getRowLabel(section, row) {
  switch (section.key) {
    case 'month':
      return getDateFormatter({ month: 'long', year: 'numeric' }).format(toDate(row.key));
    case 'source':
      return t(`leads:sources.${row.key}`);
    case 'priority':
      return t(`tickets:priorities.${row.key}`);
    case 'owner':
    case 'callOutcomes':
    case 'assignee':
      return row.key === 'none' ? t('unassigned') : row.label;
    default:
      return row.label;
  }
}
