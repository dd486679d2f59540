import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Inbox from 'lucide-react-native/icons/inbox';
import Magnet from 'lucide-react-native/icons/magnet';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Column,
  ListGroup,
  ListItem,
  Meter,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { useMemberPreference } from '../../../preferences/usePreference';
import { useSetupProgress } from '../hooks';

const SETUP_STEPS = [
  { name: 'inviteTeam', icon: UserPlus, screen: ROUTES.INVITE_MEMBER },
  { name: 'setUpCapture', icon: Magnet, screen: ROUTES.CAPTURE_SOURCES },
  { name: 'addScoringRule', icon: Gauge, screen: ROUTES.SCORING_RULES },
  { name: 'forwardSupportMail', icon: Inbox, screen: ROUTES.FORWARDING },
];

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

function StepList({ onDismiss }) {
  const { t } = useTranslation('settings');
  const progress = useSetupProgress();
  const doneCount = SETUP_STEPS.filter(({ name }) => progress?.[name]).length;

  if (!progress || doneCount === SETUP_STEPS.length) {
    return null;
  }

  const progressLabel = t('checklist.progress', { doneCount, stepCount: SETUP_STEPS.length });
  return (
    <Column gap="md">
      <SectionTitle
        title={t('checklist.title')}
        action={{ label: t('checklist.dismiss'), onPress: onDismiss }}
      />
      <ListGroup>
        <Column gap="sm" style={styles.progress}>
          <Typography variant="label" color="textSecondary">
            {progressLabel}
          </Typography>
          <Meter fraction={doneCount / SETUP_STEPS.length} label={progressLabel} />
        </Column>
        {SETUP_STEPS.map((step) => (
          <StepRow key={step.name} step={step} isDone={progress[step.name]} />
        ))}
      </ListGroup>
    </Column>
  );
}

/** Renders for an admin until every step is done or the admin dismisses it. */
export function SetupChecklist() {
  const isAdmin = usePermission('settings.manage');
  const [isDismissed, setIsDismissed] = useMemberPreference('isSetupChecklistDismissed', false);

  return isAdmin && !isDismissed && <StepList onDismiss={() => setIsDismissed(true)} />;
}

const styles = StyleSheet.create({
  progress: { padding: spacing.lg },
});
