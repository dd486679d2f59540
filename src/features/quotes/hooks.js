import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useMoneyFormat } from '../../core/money/MoneyFormat';
import * as ROUTES from '../../core/routes';
import { useAction } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedList, useCachedMatches } from '../../sync/useRecordList';
import { formatDate, getTodayInTimeZone, toCalendarDate, toDate } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';
import { getQuoteTitle } from './quotePresentation';
import { calculateQuoteTotals } from './quoteTotals';

const DEFAULT_VALIDITY_DAYS = 30;
const DEFAULT_CURRENCY_DIGITS = 2;

/** Both functions use the server's precision, because a phone's currency data can differ. */
export function useQuoteAmounts() {
  const { currency, currencyDigits = DEFAULT_CURRENCY_DIGITS } = useProfile().workspace;

  return {
    calculateTotals: (lineItems) => calculateQuoteTotals(lineItems, currencyDigits),
    formatAmount: (amount) => formatExactMoney(amount, currency, currencyDigits),
  };
}

/** Returns `createDraft(values)`, which also opens the new quote. */
export function useQuoteCreation() {
  const navigation = useNavigation();
  const { timeZone } = useProfile().workspace;
  const { createRecord } = useRecordEdits();

  const [createDraft] = useAction(async (values) => {
    const validUntil = toCalendarDate(
      addDays(toDate(getTodayInTimeZone(timeZone)), DEFAULT_VALIDITY_DAYS),
    );
    const id = await createRecord(
      'quotes',
      { lineItems: [], validUntil, ...values },
      { localValues: { status: 'draft' } },
    );
    navigation.navigate(ROUTES.QUOTE_DETAIL, { id });
  });
  return createDraft;
}

/** Returns ListItem props for the company's quotes that await an answer. */
export function useSentQuoteItems(company) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const opportunities = useCachedMatches('opportunities', { companyId: company.id });
  const sentQuotes = useCachedList('quotes').filter(
    ({ status, opportunityId }) =>
      status === 'sent' && opportunities.some(({ id }) => id === opportunityId),
  );
  const formatAmount = useMoneyFormat(sentQuotes.map(({ totalAmount }) => totalAmount));

  return sentQuotes.map((quote) => ({
    key: quote.id,
    icon: FileText,
    title: t('briefingTitle', { title: getQuoteTitle(quote) }),
    description: [
      formatAmount(quote.totalAmount),
      quote.validUntil && t('validUntil', { date: formatDate(quote.validUntil) }),
    ]
      .filter(Boolean)
      .join(' · '),
    onPress: () => navigation.navigate(ROUTES.QUOTE_DETAIL, { id: quote.id }),
  }));
}
