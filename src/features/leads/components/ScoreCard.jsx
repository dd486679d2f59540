import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  Column,
  Divider,
  IconButton,
  layoutStyles,
  Row,
  Typography,
} from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { useCustomFields } from '../../customFields/hooks';
import { describeScoringCondition, formatPoints, getPointsTone } from '../ruleConditions';
import { ScoreRing } from './ScoreRing';

function useMatchSummary(score, scoreBreakdown) {
  const { t } = useTranslation('leads');
  // Only an admin's phone has the rules.
  const ruleCount = useCachedRecords('scoring-rules').length;
  const count = scoreBreakdown.length;

  if (score === null) {
    return t('score.pending');
  }
  if (count > 0 && ruleCount > count) {
    return t('score.matchesOfTotal', { count, ruleCount });
  }
  return t('score.matches', { count });
}

export const ScoreCard = memo(function ScoreCard({ score, scoreBreakdown }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();
  const customFields = useCustomFields('leads');
  const matchSummary = useMatchSummary(score, scoreBreakdown);
  const totalPoints = scoreBreakdown.reduce((sum, rule) => sum + rule.points, 0);

  return (
    <Card>
      <Row gap="md">
        <ScoreRing score={score} size={52} />
        <Column fill>
          <Typography role="heading" variant="bodyStrong">
            {t(score === null ? 'score.missing' : 'score.title')}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {matchSummary}
          </Typography>
        </Column>
        {canOpenScreen(ROUTES.SCORING_RULES) && (
          <IconButton
            icon={SlidersHorizontal}
            iconSize={18}
            color="textTertiary"
            label={t('score.editRules')}
            onPress={() => navigation.navigate(ROUTES.SCORING_RULES)}
          />
        )}
      </Row>
      {scoreBreakdown.length > 0 && (
        <>
          <Divider />
          <Column gap="sm">
            {scoreBreakdown.map((rule) => (
              <Row key={rule.ruleId} gap="md">
                <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
                  {describeScoringCondition(rule, customFields)}
                </Typography>
                <Typography variant="labelStrong" color={getPointsTone(rule.points)}>
                  {formatPoints(rule.points)}
                </Typography>
              </Row>
            ))}
            {totalPoints !== score && (
              <Typography variant="caption" color="textTertiary">
                {t('score.clamped', { points: formatPoints(totalPoints) })}
              </Typography>
            )}
          </Column>
        </>
      )}
    </Card>
  );
});
