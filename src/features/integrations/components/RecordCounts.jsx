import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

const COUNT_NAMES = ['leads', 'contacts', 'opportunities'];
const OTHER_COUNT_NAMES = ['companies', 'notes'];

export function RecordCounts({ counts }) {
  const { t } = useTranslation('integrations');
  const otherCountsText = OTHER_COUNT_NAMES.filter((name) => counts[name] > 0)
    .map((name) => t(`counts.${name}`, { count: counts[name] }))
    .join(' · ');

  return (
    <Card gap="sm">
      <Row>
        {COUNT_NAMES.map((name) => (
          <Column key={name} accessible fill>
            <Typography variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {formatNumber(counts[name])}
            </Typography>
            <Typography variant="caption" color="textTertiary">
              {t(`countLabels.${name}`)}
            </Typography>
          </Column>
        ))}
      </Row>
      {Boolean(otherCountsText) && (
        <Typography variant="caption" color="textSecondary">
          {otherCountsText}
        </Typography>
      )}
    </Card>
  );
}
