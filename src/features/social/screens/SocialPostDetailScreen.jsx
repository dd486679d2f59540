import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  ListGroup,
  ListItem,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
  useAction,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useIsOffline } from '../../../sync/syncHooks';
import { useCachedRecord, useRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { VendorErrorNotice } from '../../integrations/components/VendorErrorNotice';
import { PostCard } from '../components/PostCard';
import { PostFooter } from '../components/PostFooter';
import { ReconnectNotice } from '../components/ReconnectNotice';
import { isPostEditable } from '../postForm';
import { getNetworkName } from '../socialPresentation';

function PostResults({ post, network }) {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const { links } = usePlatform();
  const [openPost] = useAction(() => links.openUrl(post.externalUrl));
  const hasLink = Boolean(post.landingPageId);
  const openLeads = () => navigation.navigate(ROUTES.SOCIAL_POST_LEADS, { id: post.id });

  return (
    <ListGroup>
      <ListItem
        icon={Users}
        title={t('leads.count', { count: post.leadCount })}
        description={t(hasLink ? 'leads.description' : 'leads.noLink')}
        onPress={hasLink ? openLeads : undefined}
      />
      {Boolean(post.externalUrl) && (
        <ListItem
          icon={ExternalLink}
          tone="neutral"
          title={t('posts.viewOnNetwork', { network })}
          onPress={openPost}
        />
      )}
    </ListGroup>
  );
}

function PostDetail({ post, onRefresh }) {
  const { t } = useTranslation('social');
  const navigation = useNavigation();
  const canEdit = usePermission('marketing.edit');
  const isOffline = useIsOffline();
  const confirmAndDelete = useRecordDeletion('social-posts');
  const connection = useCachedRecord('social-connections', post.connectionId);
  const network = getNetworkName(connection?.provider);
  const isEditable = canEdit && isPostEditable(post);

  function deletePost() {
    return confirmAndDelete(post, {
      title: t('deletion.title'),
      message: t('deletion.message', { context: post.status, network }),
      successMessage: t('deletion.done'),
      onDeleted: () => navigation.goBack(),
    });
  }

  const editAction = {
    icon: Pencil,
    label: t('editor.editTitle'),
    onPress: () => navigation.navigate(ROUTES.SOCIAL_POST_FORM, { id: post.id }),
  };
  const deleteAction = {
    icon: Trash,
    label: t('deletion.action'),
    // A deletion that waits in the outbox would not stop the scheduled publication.
    disabled: isOffline && post.status === 'scheduled',
    onPress: deletePost,
  };

  return (
    <Screen
      title={t('posts.post')}
      actions={[isEditable && editAction, canEdit && post.status !== 'publishing' && deleteAction]}
      footer={isEditable && <PostFooter post={post} />}
    >
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <RejectionNotice recordId={post.id} />
        <ConflictNotice parentId={post.id} />
        <VendorErrorNotice record={post} vendor={network} />
        {isEditable && connection?.status !== 'connected' && <ReconnectNotice />}
        <PostCard post={post} />
        {post.status === 'published' && <PostResults post={post} network={network} />}
      </ScrollContent>
    </Screen>
  );
}

export function SocialPostDetailScreen({ route }) {
  const { t } = useTranslation('social');
  const query = useRecord('social-posts', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('posts.post')} query={query} />;
  }
  return <PostDetail post={query.record} onRefresh={query.refresh} />;
}
