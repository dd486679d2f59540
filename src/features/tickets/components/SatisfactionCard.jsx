import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, layoutStyles, Row, Typography, useTheme } from '../../../design-system';
import { formatRate } from '../../../utils/numbers';
import { SURVEY_RATINGS } from '../ticketRules';
import { CountMeter } from './CountMeter';

const TONE_BY_RATING = { 1: 'danger', 2: 'danger', 3: 'warning', 4: 'success', 5: 'success' };

export function SatisfactionCard({ metrics: { csat, answerCount, ratingCounts }, onPress }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const answersLabel = t('dashboard.answerCount', { count: answerCount });

  return (
    <Card
      accessible
      aria-label={`${t('dashboard.csat')}: ${formatRate(csat)}, ${answersLabel}`}
      onPress={onPress}
    >
      <Column gap="xs">
        <Row>
          <Typography variant="heading" style={layoutStyles.fill}>
            {t('dashboard.csat')}
          </Typography>
          {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
        </Row>
        <Column>
          <Typography variant="display">{formatRate(csat)}</Typography>
          <Typography variant="caption" color="textTertiary">
            {answersLabel}
          </Typography>
        </Column>
      </Column>
      {answerCount > 0 && (
        <Column gap="xs">
          {[...SURVEY_RATINGS].reverse().map((rating) => (
            <CountMeter
              key={rating}
              label={t('survey.rating', { rating })}
              tone={TONE_BY_RATING[rating]}
              count={ratingCounts[rating]}
              totalCount={answerCount}
            >
              <Row gap="xs" justify="space-between" style={styles.rating}>
                <Typography variant="label" color="textSecondary">
                  {rating}
                </Typography>
                <Star size={12} color={colors.textTertiary} />
              </Row>
            </CountMeter>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { minWidth: 26 },
});
