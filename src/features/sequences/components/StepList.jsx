import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import {
  Column,
  layoutStyles,
  ListGroup,
  ListItem,
  Row,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';
import {
  APPEARANCE_BY_STEP_TYPE,
  describeStepResults,
  getStepTitle,
} from '../sequencePresentation';

function WaitRow({ sequence, step }) {
  const { colors } = useTheme();

  return (
    <Row style={styles.wait}>
      <Clock size={16} color={colors.textTertiary} />
      <Typography variant="caption" color="textTertiary" style={layoutStyles.fill}>
        {getStepTitle(step, sequence.sendWindow)}
      </Typography>
    </Row>
  );
}

/**
 * @param {object} [props.results] Without them, the cards show no figures.
 * @param {(step: object) => Function | undefined} props.getPressHandler
 */
export function StepList({ sequence, results, getPressHandler }) {
  return (
    <Column gap="sm">
      {sequence.steps.map((step) =>
        step.type === 'wait' ? (
          <WaitRow key={step.id} sequence={sequence} step={step} />
        ) : (
          <ListGroup key={step.id}>
            <ListItem
              {...APPEARANCE_BY_STEP_TYPE[step.type]}
              title={getStepTitle(step)}
              description={results && describeStepResults(step, results)}
              onPress={getPressHandler(step)}
            />
          </ListGroup>
        ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Centres the clock under the icons of the cards.
  wait: { paddingLeft: spacing.xl + 3 },
});
