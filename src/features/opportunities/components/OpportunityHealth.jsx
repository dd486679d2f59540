import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Pill, Row, spacing, Typography } from '../../../design-system';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { calculateFlags, getStageEntryTime, listFlagPills } from '../opportunityFlags';
import { useOpportunityActivity } from '../useOpportunityActivity';
import { NextStepLine } from './NextStepLine';

/** An open opportunity's next step, days in stage and flags. */
export function OpportunityHealth({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const currentTime = useCurrentTime();
  const { nextStep, lastActivityTime } = useOpportunityActivity(opportunity, currentTime);
  const pills = listFlagPills(calculateFlags(opportunity, lastActivityTime, currentTime));
  const stageDurationMs = Math.max(0, currentTime - getStageEntryTime(opportunity));

  return (
    <Column gap="sm" style={styles.health}>
      <NextStepLine nextStep={nextStep} currentTime={currentTime}>
        <Typography variant="caption" color="textTertiary">
          {t('daysInStage', { count: Math.floor(stageDurationMs / millisecondsInDay) })}
        </Typography>
      </NextStepLine>
      {pills.length > 0 && (
        <Row wrap gap="xs">
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  health: { paddingTop: spacing.sm },
});
