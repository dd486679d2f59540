import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../core/routes';
import { useDialogs } from '../../design-system';

const SCREEN_BY_LINK_ENTITY = {
  campaigns: ROUTES.CAMPAIGN_DETAIL,
  leads: ROUTES.LEADS,
  opportunities: ROUTES.OPPORTUNITIES,
  tickets: ROUTES.TICKETS,
};

/** Returns `openRow(row)`. It offers a choice when a rep has leads and closed opportunities. */
export function useOpenRow() {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { showActions } = useDialogs();
  const openLink = ({ entity, ...params }) =>
    navigation.push(SCREEN_BY_LINK_ENTITY[entity], params);

  /** @param {import('../../api/schema').components['schemas']['ReportRow']} row */
  return function openRow({ label, values, link, leadLink }) {
    if (!link) {
      return;
    }
    if (!leadLink) {
      openLink(link);
      return;
    }

    const closedCount = values.wonCount + values.lostCount;
    if (closedCount === 0) {
      openLink(leadLink);
      return;
    }

    const actions = [
      {
        icon: Handshake,
        label: t('rowLinks.closedOpportunities', { count: closedCount }),
        onPress: () => openLink(link),
      },
      {
        icon: Users,
        label: t('rowLinks.leads', { count: values.leadCount }),
        onPress: () => openLink(leadLink),
      },
    ];
    showActions({ title: label, actions });
  };
}
