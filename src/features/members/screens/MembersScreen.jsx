import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  EmptyState,
  layoutStyles,
  NoMatchesState,
  RecordList,
  Screen,
  SearchField,
  TopTabs,
} from '../../../design-system';
import { InvitationRow } from '../components/InvitationRow';
import { MemberRow } from '../components/MemberRow';
import { useMemberLists } from '../useMemberLists';

const EMPTY_ICON_BY_TAB = { active: UserPlus, invited: MailPlus, deactivated: UserX };

function renderMember({ item }) {
  return <MemberRow member={item} />;
}

function renderInvitation({ item }) {
  return <InvitationRow invitation={item} />;
}

/** The route parameter `tabKey` is "active", "invited" or "deactivated". */
export function MembersScreen({ navigation, route }) {
  const { t } = useTranslation('members');
  const [searchText, setSearchText] = useState('');
  const listsByTab = useMemberLists(searchText);
  const selectedKey = route.params?.tabKey ?? 'active';

  const tabs = Object.entries(listsByTab).map(([key, list]) => ({
    key,
    label: t(`tabs.${key}`),
    count: list.total,
  }));

  const emptyState = searchText.trim() ? (
    <NoMatchesState filterLabels={[searchText.trim()]} onClear={() => setSearchText('')} />
  ) : (
    <EmptyState
      icon={EMPTY_ICON_BY_TAB[selectedKey]}
      title={t(`empty.${selectedKey}.title`)}
      message={t(`empty.${selectedKey}.message`)}
    />
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.title')}
          onPress={() => navigation.navigate(ROUTES.INVITE_MEMBER)}
        />
      }
    >
      <View style={layoutStyles.screenPadding}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <TopTabs
        tabs={tabs}
        selectedKey={selectedKey}
        onSelect={(tabKey) => navigation.setParams({ tabKey })}
      />
      <RecordList
        key={selectedKey}
        list={listsByTab[selectedKey]}
        renderItem={selectedKey === 'invited' ? renderInvitation : renderMember}
        emptyState={emptyState}
      />
    </Screen>
  );
}
