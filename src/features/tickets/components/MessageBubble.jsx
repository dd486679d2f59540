import Split from 'lucide-react-native/icons/split';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../core/members/hooks';
import {
  Button,
  Column,
  IconButton,
  layoutStyles,
  radii,
  Row,
  spacing,
  SyncMarker,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatInstant } from '../../../utils/dates';
import { getFirstName } from '../../../utils/names';
import { AttachmentList } from '../../messages/components/AttachmentList';
import { EmailDeliveryStatus } from '../../messages/components/EmailDeliveryStatus';
import { MailDetails } from '../../messages/components/MailDetails';
import { getBubbleColors, getBubbleHeading } from '../messagePresentation';

const MAX_COLLAPSED_LENGTH = 1500;

function MessageText({ body, quotedText, bubbleColors: { text, accent } }) {
  const { t } = useTranslation('tickets');
  const [isTruncated, setIsTruncated] = useState(body.length > MAX_COLLAPSED_LENGTH);
  const [isQuoteVisible, setIsQuoteVisible] = useState(false);
  const toggleProps = { variant: 'text', size: 'compact', tone: accent, style: styles.toggle };

  return (
    <>
      {body !== '' && (
        <Typography selectable color={text}>
          {isTruncated ? `${body.slice(0, MAX_COLLAPSED_LENGTH)}…` : body}
        </Typography>
      )}
      {isTruncated && (
        <Button
          label={t('thread.showAll')}
          onPress={() => setIsTruncated(false)}
          {...toggleProps}
        />
      )}
      {Boolean(quotedText) && !isTruncated && (
        <Button
          label={t(isQuoteVisible ? 'thread.hideQuote' : 'thread.showQuote')}
          aria-expanded={isQuoteVisible}
          onPress={() => setIsQuoteVisible(!isQuoteVisible)}
          {...toggleProps}
        />
      )}
      {isQuoteVisible && (
        <Typography selectable variant="label" color="textSecondary">
          {quotedText}
        </Typography>
      )}
    </>
  );
}

function MessageByline({ message }) {
  const { direction, mail, at, deliveryStatus } = message;
  const member = useMember(message.byMemberId);
  const memberName = member && getFirstName(member.displayName);
  const authorName = direction === 'in' ? mail?.name || mail?.address : memberName;
  const byline = [authorName, formatInstant(at)].filter(Boolean).join(' · ');

  if (deliveryStatus) {
    return <EmailDeliveryStatus activity={message} detail={byline} align="right" />;
  }
  return (
    <Row style={styles.byline}>
      <SyncMarker record={message} />
      <Typography variant="caption" color="textTertiary" style={layoutStyles.shrink}>
        {byline}
      </Typography>
    </Row>
  );
}

export const MessageBubble = memo(function MessageBubble({
  message,
  ticketSubject,
  contactEmail,
  onSplit,
}) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const { direction, mail, attachments } = message;
  const heading = getBubbleHeading(message);
  const bubbleColors = getBubbleColors(message);
  const { background, border = background, text, detail = text, accent } = bubbleColors;
  const hasOwnSubject =
    direction === 'in' && Boolean(mail.subject) && !mail.subject.endsWith(ticketSubject);
  const hasNotice = mail?.authentication === 'failed' || mail?.isIncomplete;
  const emptyText = attachments.length === 0 ? t('thread.noText') : '';

  return (
    <Column gap="xs" style={direction === 'in' ? styles.received : styles.sent}>
      <Row
        align="flex-end"
        justify={direction === 'in' ? 'flex-start' : 'flex-end'}
        style={styles.bubbleRow}
      >
        <Column
          gap="xs"
          style={[
            styles.bubble,
            hasNotice && styles.wideBubble,
            { backgroundColor: colors[background], borderColor: colors[border] },
          ]}
        >
          {heading && (
            <Row gap="xs">
              <heading.icon size={12} color={colors[accent]} />
              <Typography variant="captionStrong" color={accent}>
                {heading.label}
              </Typography>
            </Row>
          )}
          {mail && <MailDetails message={message} personEmail={contactEmail} color={detail} />}
          {hasOwnSubject && (
            <Typography selectable variant="bodyStrong" color={text}>
              {mail.subject}
            </Typography>
          )}
          <MessageText
            body={message.body.trim() || emptyText}
            quotedText={mail?.quotedText}
            bubbleColors={bubbleColors}
          />
          <AttachmentList attachments={attachments} />
        </Column>
        {onSplit && (
          <IconButton
            icon={Split}
            iconSize={16}
            color="textTertiary"
            label={t('split.action')}
            onPress={() => onSplit(message)}
          />
        )}
      </Row>
      <MessageByline message={message} />
    </Column>
  );
});

const styles = StyleSheet.create({
  received: { alignItems: 'flex-start' },
  sent: { alignItems: 'flex-end' },
  bubbleRow: { alignSelf: 'stretch', gap: 0 },
  bubble: {
    flexShrink: 1,
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // A notice takes the width that it is given, and has none of its own.
  wideBubble: { width: '86%' },
  byline: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
