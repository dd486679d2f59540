import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { DetailFallbackScreen } from '../../../core/recordDetail/DetailFallbackScreen';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import {
  Avatar,
  Card,
  Column,
  layoutStyles,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  Row,
  Screen,
  ScrollContent,
  SyncMarker,
  Typography,
  useMenuAction,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { formatDate, formatDateTime } from '../../../utils/dates';
import { QuoteFooter } from '../components/QuoteFooter';
import { QuoteLines } from '../components/QuoteLines';
import { useQuoteAmounts, useQuoteCreation } from '../hooks';
import { describeQuoteStatus, getQuoteTitle } from '../quotePresentation';

function useQuoteMenu(quote) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const createDraft = useQuoteCreation();
  const confirmAndDelete = useRecordDeletion('quotes');
  const { status, opportunityId, lineItems, terms } = quote;

  const deleteDraft = () =>
    confirmAndDelete(quote, {
      title: t('deletion.title'),
      successMessage: t('deletion.done'),
      onDeleted: () => navigation.goBack(),
    });

  return useMenuAction(getQuoteTitle(quote), [
    {
      icon: Handshake,
      label: t('openOpportunity'),
      onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id: opportunityId }),
    },
    {
      icon: Copy,
      label: t('duplicate'),
      onPress: () => createDraft({ opportunityId, lineItems, terms }),
    },
    status === 'draft' && {
      icon: Trash,
      tone: 'danger',
      label: t('deletion.action'),
      onPress: deleteDraft,
    },
  ]);
}

function QuoteTerms({ quote: { id, status, terms } }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();

  if (status === 'draft') {
    return (
      <ListGroup>
        <ListItem
          icon={ScrollText}
          tone="neutral"
          title={t('terms.title')}
          description={terms || t('terms.empty')}
          onPress={() => navigation.navigate(ROUTES.QUOTE_FORM, { id })}
        />
      </ListGroup>
    );
  }
  return (
    Boolean(terms) && (
      <Card gap="xs">
        <Typography variant="bodyStrong">{t('fields.terms')}</Typography>
        <Typography variant="label" color="textSecondary">
          {terms}
        </Typography>
      </Card>
    )
  );
}

function QuoteDetail({ quote, onRefresh }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { calculateTotals, formatAmount } = useQuoteAmounts();
  const menuAction = useQuoteMenu(quote);
  const { record: opportunity } = useRecord('opportunities', quote.opportunityId);
  const { record: contact } = useRecord('contacts', opportunity?.contactId);
  const totals = calculateTotals(quote.lineItems);
  const totalText = formatAmount(totals.totalAmount);
  const statusPill = describeQuoteStatus(quote);
  const previewAction = {
    icon: Eye,
    label: t('preview.title'),
    onPress: () => navigation.navigate(ROUTES.QUOTE_PREVIEW, { id: quote.id }),
  };
  const validityText = quote.validUntil && t('validUntil', { date: formatDate(quote.validUntil) });

  return (
    <Screen
      title={getQuoteTitle(quote)}
      actions={[previewAction, menuAction]}
      footer={
        <QuoteFooter
          quote={quote}
          opportunity={opportunity}
          contact={contact}
          totalText={totalText}
        />
      }
    >
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <Column>
          <Row>
            <Typography
              variant="display"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={layoutStyles.fill}
            >
              {totalText}
            </Typography>
            <SyncMarker record={quote} />
            <Pill {...statusPill} />
          </Row>
          <Typography variant="label" color="textSecondary">
            {[opportunity?.title, validityText].filter(Boolean).join(' · ')}
          </Typography>
        </Column>
        <RejectionNotice recordId={quote.id} />
        {Boolean(quote.sentAt) && (
          <Notice
            tone={statusPill.tone}
            message={t(`statusNotices.${quote.status}`, {
              email: quote.heading?.recipientEmail,
              name: quote.answeredByName,
              time: formatDateTime(quote.answeredAt ?? quote.sentAt),
            })}
          />
        )}
        {contact && (
          <ListGroup>
            <ListItem
              leading={<Avatar name={contact.name} size={36} />}
              title={contact.name}
              details={[contact.company || contact.email].filter(Boolean)}
              onPress={() => navigation.navigate(ROUTES.CONTACT_DETAIL, { id: contact.id })}
            />
          </ListGroup>
        )}
        <QuoteLines quote={quote} totals={totals} />
        <QuoteTerms quote={quote} />
      </ScrollContent>
    </Screen>
  );
}

export function QuoteDetailScreen({ route }) {
  const query = useRecord('quotes', route.params.id);

  if (!query.record) {
    return <DetailFallbackScreen recordId={route.params.id} query={query} />;
  }
  return <QuoteDetail quote={query.record} onRefresh={query.refresh} />;
}
