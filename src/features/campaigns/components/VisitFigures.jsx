import { useTranslation } from 'react-i18next';
import { formatNumber, formatRate } from '../../../utils/numbers';
import { FigureRow } from './FigureRow';

/** `totals` is one landing page, or the sums of several. */
export function VisitFigures({ totals: { views, submissions, conversionRate }, variant }) {
  const { t } = useTranslation('campaigns');
  const figures = [
    { label: t('visits.views'), value: formatNumber(views) },
    { label: t('visits.submissions'), value: formatNumber(submissions) },
    { label: t('rates.conversionRate'), value: formatRate(conversionRate) },
  ];
  return <FigureRow figures={figures} variant={variant} />;
}
