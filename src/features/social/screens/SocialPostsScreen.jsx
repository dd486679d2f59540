import MessageSquareShare from 'lucide-react-native/icons/message-square-share';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { EmptyState, RecordList, Screen } from '../../../design-system';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { useExportMenu } from '../../dataTransfer/hooks';
import { NoPageState } from '../components/NoPageState';
import { PostCard } from '../components/PostCard';
import { listPageOptions } from '../postForm';

const EXCERPT_LINE_COUNT = 3;

export function SocialPostsScreen({ navigation }) {
  const { t } = useTranslation('social');
  const canOpenScreen = useCanOpenScreen();
  const list = useRecordList('social-posts');
  const exportMenu = useExportMenu('social-posts', {}, t('posts.title'));
  const hasPage = listPageOptions(useCachedRecords('social-connections')).length > 0;

  const addAction = canOpenScreen(ROUTES.SOCIAL_POST_FORM) && {
    label: t('posts.add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.SOCIAL_POST_FORM),
  };
  const connectionsAction = canOpenScreen(ROUTES.SOCIAL_CONNECTIONS) && {
    label: t('connections.title'),
    icon: Settings,
    onPress: () => navigation.navigate(ROUTES.SOCIAL_CONNECTIONS),
  };
  const noPostsState = (
    <EmptyState
      icon={MessageSquareShare}
      title={t('posts.emptyTitle')}
      message={t('posts.emptyMessage')}
      action={addAction}
    />
  );

  return (
    <Screen
      title={t('posts.title')}
      actions={[connectionsAction, exportMenu]}
      addAction={list.records.length > 0 && addAction}
    >
      <RecordList
        list={list}
        renderItem={({ item }) => (
          <PostCard
            post={item}
            numberOfLines={EXCERPT_LINE_COUNT}
            onPress={() => navigation.navigate(ROUTES.SOCIAL_POST_DETAIL, { id: item.id })}
          />
        )}
        emptyState={hasPage ? noPostsState : <NoPageState />}
      />
    </Screen>
  );
}
