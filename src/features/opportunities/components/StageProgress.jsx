import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, radii, Row, spacing, Typography, useTheme } from '../../../design-system';
import { useStages } from '../../stages/hooks';
import { APPEARANCE_BY_CLOSED_STATUS } from '../opportunityPresentation';
import { MoveStageButton } from './MoveStageButton';

/** A ListGroup row that shows how far the opportunity has come. */
export function StageProgress({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { colors } = useTheme();
  const allStages = useStages();
  const pipelineId = allStages.find(({ id }) => id === opportunity.stageId)?.pipelineId;
  const stages = allStages.filter((stage) => stage.pipelineId === pipelineId);
  const stageIndex = stages.findIndex(({ id }) => id === opportunity.stageId);
  const completedColor = colors[APPEARANCE_BY_CLOSED_STATUS[opportunity.status]?.tone ?? 'primary'];

  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Column fill>
          <Typography variant="caption" color="textTertiary">
            {t('detail.stagePosition', { position: stageIndex + 1, total: stages.length })}
          </Typography>
          <Typography variant="bodyStrong">{stages[stageIndex]?.name}</Typography>
        </Column>
        {opportunity.status === 'open' && <MoveStageButton opportunity={opportunity} />}
      </Row>
      <Row aria-hidden gap="xs">
        {stages.map(({ id }, index) => (
          <View
            key={id}
            style={[
              styles.step,
              { backgroundColor: index <= stageIndex ? completedColor : colors.neutralContainer },
            ]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, paddingTop: spacing.md },
  step: { flex: 1, height: 6, borderRadius: radii.pill },
});
