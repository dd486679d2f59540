import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { layoutStyles, Row, Typography, useTheme } from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { SURVEY_RATINGS } from '../ticketRules';

/** The rating and comment of an answered survey, for use inside a Card. */
export function SurveyAnswer({ survey: { rating, comment, answeredAt }, numberOfLines }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();

  return (
    <>
      <Row>
        <Row aria-hidden gap="xxs">
          {SURVEY_RATINGS.map((value) => (
            <Star
              key={value}
              size={16}
              color={value <= rating ? colors.primary : colors.inputBorder}
              fill={value <= rating ? colors.primary : 'none'}
            />
          ))}
        </Row>
        <Typography
          variant="labelStrong"
          aria-label={t('survey.rating', { rating })}
          style={layoutStyles.fill}
        >
          {t(`survey.ratingNames.${rating}`)}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {formatDate(answeredAt)}
        </Typography>
      </Row>
      {Boolean(comment) && <Typography numberOfLines={numberOfLines}>{comment}</Typography>}
    </>
  );
}
