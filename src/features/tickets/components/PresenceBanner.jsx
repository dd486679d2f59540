import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  layoutStyles,
  Row,
  spacing,
  Typography,
  useAnnouncement,
  useToneColors,
} from '../../../design-system';
import { useTicketPeers } from '../../../realtime/useTicketPeers';
import { useCachedRecords } from '../../../sync/useRecordList';
import { getFirstName } from '../../../utils/names';
import { useTicketDraft } from '../hooks';

const APPEARANCE_BY_ACTIVITY = {
  viewing: { tone: 'neutral', icon: Eye },
  writing: { tone: 'warning', icon: PencilLine },
};

/** Names the teammates who are writing a reply, or else those who have the ticket open. */
export function PresenceBanner({ ticketId }) {
  const { t } = useTranslation('tickets');
  const { member } = useProfile();
  const { hasContent } = useTicketDraft(ticketId, 'reply');
  const peers = useTicketPeers(ticketId, hasContent ? 'writing' : 'viewing').filter(
    ({ memberId }) => memberId !== member.id,
  );

  const activity = peers.some((peer) => peer.activity === 'writing') ? 'writing' : 'viewing';
  const names = useCachedRecords('members')
    .filter(({ id }) => peers.some((peer) => peer.memberId === id && peer.activity === activity))
    .map(({ displayName }) => getFirstName(displayName));
  const text =
    names.length > 0 && t(`presence.${activity}`, { names: names.join(', '), count: names.length });
  const { tone, icon: Icon } = APPEARANCE_BY_ACTIVITY[activity];
  const { color, containerColor } = useToneColors(tone);
  useAnnouncement(text);

  return (
    text && (
      <Row style={[styles.banner, { backgroundColor: containerColor }]}>
        <Icon size={16} color={color} />
        <Typography variant="labelStrong" color={tone} style={layoutStyles.shrink}>
          {text}
        </Typography>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
