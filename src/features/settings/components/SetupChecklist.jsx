import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  ListGroup,
  ListItem,
  Meter,
  Row,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { useMemberPreference } from '../../../preferences/usePreference';
import { usePermittedSetupSteps, useRemainingSetupSteps } from '../hooks';

// Few enough to leave the dashboard's first figure on the screen.
const COLLAPSED_STEP_COUNT = 3;

function StepRow({ step: { name, icon, screen }, isDone }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const title = t(`checklist.steps.${name}.title`);

  if (isDone) {
    return (
      <ListItem
        accessible
        aria-label={t('checklist.doneStep', { title })}
        title={title}
        titleColor="textTertiary"
        icon={Check}
        tone="success"
      />
    );
  }
  return (
    <ListItem
      title={title}
      description={t(`checklist.steps.${name}.description`)}
      icon={icon}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

function StepList({ steps, onDismiss }) {
  const { t } = useTranslation('settings');
  const [isExpanded, setIsExpanded] = useState(false);
  const remainingSteps = useRemainingSetupSteps(steps);

  if (remainingSteps.length === 0) {
    return null;
  }

  const stepCount = steps.length;
  const doneCount = stepCount - remainingSteps.length;
  const progressLabel = t('checklist.progress', { doneCount, stepCount });
  const visibleSteps = isExpanded ? steps : remainingSteps.slice(0, COLLAPSED_STEP_COUNT);
  return (
    <Column gap="md">
      <SectionTitle
        title={t('checklist.title')}
        action={{ label: t('checklist.dismiss'), onPress: onDismiss }}
      />
      <ListGroup>
        {stepCount > 1 && (
          <Row gap="md" style={styles.progress}>
            <Column fill>
              <Meter fraction={doneCount / stepCount} label={progressLabel} />
            </Column>
            <Typography variant="label" color="textSecondary">
              {progressLabel}
            </Typography>
          </Row>
        )}
        {visibleSteps.map((step) => (
          <StepRow key={step.name} step={step} isDone={!remainingSteps.includes(step)} />
        ))}
        {stepCount > 1 && (
          <Button
            variant="text"
            size="compact"
            label={t(isExpanded ? 'checklist.collapse' : 'checklist.expand')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </Column>
  );
}

/** Renders until each step that the member may take is done, or the member dismisses it. */
export function SetupChecklist() {
  const steps = usePermittedSetupSteps();
  const [isDismissed, setIsDismissed] = useMemberPreference('isSetupChecklistDismissed', false);

  if (isDismissed || steps.length === 0) {
    return null;
  }
  return <StepList steps={steps} onDismiss={() => setIsDismissed(true)} />;
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
