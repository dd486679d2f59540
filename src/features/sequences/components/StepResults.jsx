import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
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
import { APPEARANCE_BY_STEP_TYPE, getStepTitle, listStepFigures } from '../sequencePresentation';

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

function StepCard({ sequence, step, results }) {
  const { t } = useTranslation('sequences');
  const navigation = useNavigation();
  const figures = results ? listStepFigures(step, results) : [];

  return (
    <ListGroup>
      <ListItem
        {...APPEARANCE_BY_STEP_TYPE[step.type]}
        title={getStepTitle(step)}
        description={figures
          .map(({ key, count }) => t(`figures.${key}.count`, { count }))
          .join(' · ')}
        onPress={() =>
          navigation.push(ROUTES.SEQUENCE_PEOPLE, { id: sequence.id, stepId: step.id })
        }
      />
    </ListGroup>
  );
}

/** `results` is undefined until they have loaded. */
export function StepResults({ sequence, results }) {
  return (
    <Column gap="sm">
      {sequence.steps.map((step) => {
        const Step = step.type === 'wait' ? WaitRow : StepCard;
        return <Step key={step.id} sequence={sequence} step={step} results={results} />;
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Centres the clock under the icons of the cards.
  wait: { paddingLeft: spacing.xl + 3 },
});
