import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import KeyRound from 'lucide-react-native/icons/key-round';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  ListGroup,
  ListItem,
  Notice,
  Screen,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { LegalLinks } from '../../plan/components/LegalLinks';
import { ProfileHeader } from '../components/ProfileHeader';
import { SecurityGroup } from '../components/SecurityGroup';
import { SessionActions } from '../components/SessionActions';
import { ThemeRow } from '../components/ThemeRow';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { user, workspace } = useProfile();
  const canOpenScreen = useCanOpenScreen();

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <ProfileHeader />
        {workspace && !user.emailVerified && (
          <Notice
            tone="warning"
            icon={MailWarning}
            message={t('unverified.message')}
            action={{
              label: t('unverified.action'),
              onPress: () => navigation.navigate(ROUTES.VERIFY_EMAIL),
            }}
          />
        )}
        <ListGroup title={t('groups.account')}>
          <ListItem
            title={t('name.action')}
            icon={UserPen}
            onPress={() => navigation.navigate(ROUTES.CHANGE_NAME)}
          />
          <ListItem
            title={t('email.action')}
            icon={AtSign}
            onPress={() => navigation.navigate(ROUTES.CHANGE_EMAIL)}
          />
          <ListItem
            title={t('password.action')}
            icon={KeyRound}
            onPress={() => navigation.navigate(ROUTES.CHANGE_PASSWORD)}
          />
        </ListGroup>
        <SecurityGroup />
        <ListGroup title={t('groups.preferences')}>
          <ThemeRow />
          {workspace && (
            <ListItem
              title={t('notifications.title')}
              description={t('notifications.description')}
              icon={Bell}
              tone="info"
              onPress={() => navigation.navigate(ROUTES.NOTIFICATION_SETTINGS)}
            />
          )}
          {workspace && canOpenScreen(ROUTES.MAIL_SETTINGS) && (
            <ListItem
              title={t('messages:settings.title')}
              description={t('messages:settings.description')}
              icon={PenLine}
              tone="info"
              onPress={() => navigation.navigate(ROUTES.MAIL_SETTINGS)}
            />
          )}
        </ListGroup>
        <SessionActions />
        <ListGroup>
          <ListItem
            title={t('delete.action')}
            titleColor="danger"
            icon={Trash}
            tone="danger"
            onPress={() => navigation.navigate(ROUTES.DELETE_ACCOUNT)}
          />
        </ListGroup>
        <LegalLinks />
        <Typography variant="caption" color="textTertiary" align="center">
          {t('credits')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
