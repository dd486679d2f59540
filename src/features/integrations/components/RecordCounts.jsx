import { useTranslation } from 'react-i18next';
import { Card, Column, Row, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';

const COUNT_NAMES = ['leads', 'contacts', 'opportunities'];

export function RecordCounts({ counts }) {
  const { t } = useTranslation('integrations');

  return (
    <Card>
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
    </Card>
  );
}
