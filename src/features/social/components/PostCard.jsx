import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { PublicImage } from '../../../core/content/PublicImage';
import {
  APPEARANCE_BY_VENDOR,
  Card,
  Column,
  IconTile,
  Pill,
  Row,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { formatDateTime } from '../../../utils/dates';
import { getNetworkName } from '../socialPresentation';

const APPEARANCE_BY_STATUS = {
  draft: { tone: 'neutral', icon: Pencil },
  scheduled: { tone: 'info', icon: CalendarClock },
  publishing: { tone: 'primary', icon: Send },
  published: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: CircleAlert },
};

/** @param {{ post: import('../../../api/schema').components['schemas']['SocialPost'] }} props */
export function PostCard({ post, numberOfLines, onPress }) {
  const { t } = useTranslation('social');
  const connection = useCachedRecord('social-connections', post.connectionId);
  const landingPage = useCachedRecord('landing-pages', post.landingPageId);
  const network = getNetworkName(connection?.provider);
  const publicationTime = post.publishedAt ?? post.scheduledAt;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        {connection && <IconTile {...APPEARANCE_BY_VENDOR[connection.provider]} />}
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {connection?.pageName}
          </Typography>
          <Typography variant="caption" color="textTertiary">
            {publicationTime ? `${network} · ${formatDateTime(publicationTime)}` : network}
          </Typography>
        </Column>
        <SyncMarker record={post} />
      </Row>
      <Typography numberOfLines={numberOfLines} selectable={!onPress}>
        {post.body}
      </Typography>
      {Boolean(post.imageUrl) && (
        <PublicImage url={post.imageUrl} resizeMode={onPress ? 'cover' : 'contain'} />
      )}
      <Row wrap gap="xs">
        <Pill label={t(`statuses.${post.status}`)} {...APPEARANCE_BY_STATUS[post.status]} />
        {post.leadCount > 0 && (
          <Pill tone="primary" icon={Users} label={t('leads.count', { count: post.leadCount })} />
        )}
        {landingPage && <Pill icon={Link} label={landingPage.title} />}
      </Row>
    </Card>
  );
}
