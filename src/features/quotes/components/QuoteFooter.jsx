import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import {
  Button,
  layoutStyles,
  Row,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { useConfirmedRequest } from '../../../sync/useConfirmedRequest';
import { usePdfSharing } from '../../../sync/usePdfSharing';
import { getFirstName } from '../../../utils/names';
import { useProgressActions } from '../../opportunities/useProgressActions';
import { useQuoteCreation } from '../hooks';
import { getQuoteTitle } from '../quotePresentation';

const CONTENT_FIELDS = ['lineItems', 'terms', 'validUntil'];
const REVISABLE_STATUSES = ['sent', 'declined', 'expired'];

function SendButton({ quote, contact, totalText }) {
  const { t } = useTranslation('quotes');
  const isOffline = useIsOffline();
  const { confirmAction } = useDialogs();
  const { showSuccess, showWarning } = useFeedback();
  const sendConfirmedRequest = useConfirmedRequest('quotes', CONTENT_FIELDS);

  const [sendQuote, isSending] = useAction(async () => {
    if (quote.lineItems.length === 0 || !contact?.email) {
      showWarning(t(contact?.email ? 'errors.QUOTE_EMPTY' : 'send.emailMissing'));
      return;
    }

    const isConfirmed = await confirmAction({
      title: t('send.title', { total: totalText }),
      message: t(quote.replacesQuoteId ? 'send.revisionMessage' : 'send.message', {
        email: contact.email,
      }),
      confirmLabel: t('send.confirm'),
      tone: 'primary',
    });
    if (isConfirmed) {
      await sendConfirmedRequest(quote, (api, id, body) => api.post(`/quotes/${id}/send`, body));
      showSuccess(t('send.done'));
    }
  });

  return (
    <Button
      icon={Send}
      label={contact ? t('send.action', { name: getFirstName(contact.name) }) : t('send.confirm')}
      isLoading={isSending}
      disabled={isOffline}
      onPress={sendQuote}
      style={layoutStyles.fill}
    />
  );
}

function MarkWonButton({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { markWon } = useProgressActions(opportunity);
  return (
    <Button
      tone="success"
      icon={Trophy}
      label={t('commands.markWon')}
      onPress={markWon}
      style={layoutStyles.fill}
    />
  );
}

export function QuoteFooter({ quote, opportunity, contact, totalText }) {
  const { t } = useTranslation('quotes');
  const { id, status, opportunityId, lineItems, terms } = quote;
  const isOffline = useIsOffline();
  const createDraft = useQuoteCreation();
  const [sharePdf, isSharing] = usePdfSharing({
    path: `/quotes/${id}/pdf`,
    fileName: `${getQuoteTitle(quote)}.pdf`,
  });
  const isRevisable = REVISABLE_STATUSES.includes(status);
  const isWinnable = status === 'accepted' && opportunity?.status === 'open';
  const hasMainAction = status === 'draft' || isRevisable || isWinnable;

  return (
    <>
      <OfflineNotice message={t('offline')} />
      <Row align="stretch">
        <Button
          variant="tonal"
          tone="neutral"
          label={t('sharePdf')}
          isLoading={isSharing}
          // The server's PDF would lack an unsent edit.
          disabled={isOffline || Boolean(quote.syncStatus)}
          onPress={sharePdf}
          style={!hasMainAction && layoutStyles.fill}
        />
        {status === 'draft' && <SendButton quote={quote} contact={contact} totalText={totalText} />}
        {isRevisable && (
          <Button
            icon={FilePen}
            label={t('revise')}
            onPress={() => createDraft({ opportunityId, lineItems, terms, replacesQuoteId: id })}
            style={layoutStyles.fill}
          />
        )}
        {isWinnable && <MarkWonButton opportunity={opportunity} />}
      </Row>
    </>
  );
}
