import UserSearch from 'lucide-react-native/icons/user-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { requiredEmailRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  Screen,
  ScrollContent,
  useDialogs,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { formatDateTime } from '../../../utils/dates';
import { useErasures } from '../hooks';

const TONE_BY_STATE = { running: 'warning', completed: 'success' };

function ErasureList({ erasures }) {
  const { t } = useTranslation('privacy');

  return (
    <ListGroup title={t('erasures.title')}>
      {erasures.map(({ id, state, actorName, createdAt }) => (
        <ListItem
          key={id}
          title={formatDateTime(createdAt)}
          description={actorName && t('erasures.by', { name: actorName })}
          trailing={<Pill tone={TONE_BY_STATE[state]} label={t(`erasures.${state}`)} />}
        />
      ))}
    </ListGroup>
  );
}

export function PrivacyRequestsScreen({ navigation }) {
  const { t } = useTranslation('privacy');
  const { promptText } = useDialogs();
  const { data: erasures = [], error, isOffline, refresh } = useErasures();

  async function findPerson() {
    const email = await promptText({
      title: t('findPerson'),
      label: t('emailLabel'),
      kind: 'email',
      rule: requiredEmailRule,
      confirmLabel: t('find'),
    });
    if (email) {
      navigation.navigate(ROUTES.PERSONAL_DATA, { email });
    }
  }

  return (
    <Screen title={t('title')}>
      <ScrollContent onRefresh={refresh}>
        <OfflineNotice />
        <EmptyState
          icon={ShieldCheck}
          title={t('heading')}
          message={t('introduction')}
          action={{
            icon: UserSearch,
            label: t('findPerson'),
            disabled: isOffline,
            onPress: findPerson,
          }}
        />
        {Boolean(error) && !isOffline && (
          <Notice
            tone="warning"
            message={t('erasures.loadFailed')}
            action={{ label: t('actions.tryAgain'), onPress: refresh }}
          />
        )}
        {erasures.length > 0 && <ErasureList erasures={erasures} />}
      </ScrollContent>
    </Screen>
  );
}
