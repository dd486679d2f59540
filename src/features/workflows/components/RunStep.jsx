import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Column, Row, Typography, useTheme } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { describeActionParameters } from '../descriptions';

const APPEARANCE_BY_STATUS = {
  pending: { icon: CircleDashed, color: 'textTertiary' },
  succeeded: { icon: CircleCheck, color: 'success' },
  skipped: { icon: CircleMinus, color: 'warning' },
  failed: { icon: CircleX, color: 'danger' },
};

function describeOutcome({ status, skipReason, error }, runStatus) {
  switch (status) {
    case 'succeeded':
      return t('workflows:runs.stepSucceeded');
    case 'skipped':
      return t(`workflows:runs.skipReasons.${skipReason}`);
    case 'failed':
      // The general wording of some codes addresses a person who is editing the record.
      return t(`workflows:runs.stepErrors.${error.code}`, getErrorMessage(error));
    default:
      return t(runStatus === 'queued' ? 'workflows:runs.stepQueued' : 'workflows:runs.stepNotRun');
  }
}

/** @param {{ step: import('../../../api/schema').components['schemas']['WorkflowStep'] }} props */
export function RunStep({ step, runStatus, catalog }) {
  const { colors } = useTheme();
  const { icon: Icon, color } = APPEARANCE_BY_STATUS[step.status];
  const name = t(`workflows:actionTypes.${step.action.type}.name`);

  return (
    <Row accessible align="flex-start">
      <Icon size={18} color={colors[color]} />
      <Column fill>
        <Typography variant="label">
          {`${name}: ${describeActionParameters(step.action, catalog)}`}
        </Typography>
        <Typography variant="caption" color={color}>
          {describeOutcome(step, runStatus)}
        </Typography>
      </Column>
    </Row>
  );
}
