import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem, Notice, Pill, SyncMarker } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { useProgressActions } from '../../opportunities/useProgressActions';
import { useQuoteAmounts, useQuoteCreation } from '../hooks';
import { describeQuoteStatus, getQuoteTitle } from '../quotePresentation';

export function OpportunityQuotes({ record: opportunity }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { calculateTotals } = useQuoteAmounts();
  const createDraft = useQuoteCreation();
  const { markWon } = useProgressActions(opportunity);
  const { records: quotes } = useRecordList('quotes', { opportunityId: opportunity.id });
  const getTotalAmount = (quote) => calculateTotals(quote.lineItems).totalAmount;
  const formatAmount = useMoneyFormat(quotes.map(getTotalAmount));
  const isOpen = opportunity.status === 'open';
  const acceptedQuote = quotes.find(({ status }) => status === 'accepted');

  if (!isOpen && quotes.length === 0) {
    return null;
  }
  return (
    <>
      {isOpen && acceptedQuote && (
        <Notice
          tone="success"
          message={t('acceptedNotice', { name: acceptedQuote.answeredByName })}
          action={{ label: t('opportunities:commands.markWon'), onPress: markWon }}
        />
      )}
      <ListGroup>
        {quotes.map((quote) => (
          <ListItem
            key={quote.id}
            icon={FileText}
            title={getQuoteTitle(quote)}
            description={formatAmount(getTotalAmount(quote))}
            trailing={
              <>
                <SyncMarker record={quote} />
                <Pill {...describeQuoteStatus(quote)} />
              </>
            }
            onPress={() => navigation.navigate(ROUTES.QUOTE_DETAIL, { id: quote.id })}
          />
        ))}
        {isOpen && (
          <ListItem
            icon={FilePlus}
            title={t('create')}
            titleColor="primary"
            onPress={() => createDraft({ opportunityId: opportunity.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
