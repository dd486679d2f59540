import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { isPermitted } from '../../../core/featureRegistry';
import {
  ListGroup,
  ListItem,
  Notice,
  Screen,
  ScrollContent,
  Toggle,
  Typography,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import {
  getKindAppearance,
  KINDS_BY_EMAIL_TOPIC,
  listTopicKinds,
  PERMISSION_BY_EMAIL_TOPIC,
  TOPIC_SECTIONS,
} from '../notificationKinds';
import { useAlertPermission, useAlertTopics } from '../settingsHooks';

function PermissionNotice() {
  const { t } = useTranslation('notifications');
  const { status, enableAlerts } = useAlertPermission();
  if (!status || status === 'granted') {
    return null;
  }

  return (
    <Notice
      tone={status === 'denied' ? 'warning' : 'primary'}
      icon={BellOff}
      title={t(`settings.${status}.title`)}
      message={t(`settings.${status}.message`)}
      action={{ label: t(`settings.${status}.action`), onPress: enableAlerts }}
    />
  );
}

function EmailAlertSwitches() {
  const { t } = useTranslation('notifications');
  const profile = useProfile();
  const isOffline = useIsOffline();
  const { isTopicEnabled, toggleTopic } = useAlertTopics(
    'mutedEmailKinds',
    (topic) => KINDS_BY_EMAIL_TOPIC[topic],
  );
  const topics = Object.keys(KINDS_BY_EMAIL_TOPIC).filter((topic) =>
    isPermitted(profile, { permission: PERMISSION_BY_EMAIL_TOPIC[topic] }),
  );

  return (
    <>
      <ListGroup title={t('email.title')}>
        {topics.map((topic) => (
          <ListItem
            key={topic}
            title={t(`email.topics.${topic}`)}
            control={
              <Toggle
                label={t('email.switch', { topic: t(`email.topics.${topic}`) })}
                value={isTopicEnabled(topic)}
                disabled={isOffline}
                onChange={() => toggleTopic(topic)}
              />
            }
          />
        ))}
      </ListGroup>
      <Typography variant="caption" color="textTertiary" align="center">
        {t(profile.user.emailVerified ? 'email.hint' : 'email.unverifiedHint')}
      </Typography>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const profile = useProfile();
  const isOffline = useIsOffline();
  const { isTopicEnabled, toggleTopic } = useAlertTopics('mutedNotificationKinds', listTopicKinds);
  const sections = TOPIC_SECTIONS.filter((section) => isPermitted(profile, section));

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <PermissionNotice />
        <OfflineNotice />
        {sections.map(({ key, topics }) => (
          <ListGroup key={key} title={t(`sections.${key}`)}>
            {topics.map((topic) => (
              <ListItem
                key={topic}
                title={t(`topics.${topic}.title`)}
                description={t(`topics.${topic}.description`)}
                {...getKindAppearance(listTopicKinds(topic)[0])}
                control={
                  <Toggle
                    label={t(`topics.${topic}.title`)}
                    value={isTopicEnabled(topic)}
                    disabled={isOffline}
                    onChange={() => toggleTopic(topic)}
                  />
                }
              />
            ))}
          </ListGroup>
        ))}
        <Typography variant="caption" color="textTertiary" align="center">
          {t('settings.hint')}
        </Typography>
        <EmailAlertSwitches />
      </ScrollContent>
    </Screen>
  );
}
