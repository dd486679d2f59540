import { t } from 'i18next';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import * as ROUTES from '../../core/routes';
import { OpportunityQuotes } from './components/OpportunityQuotes';
import { useSentQuoteItems } from './hooks';
import { getQuoteTitle } from './quotePresentation';
import { QuoteDetailScreen } from './screens/QuoteDetailScreen';
import { QuoteFormScreen } from './screens/QuoteFormScreen';
import { QuoteLineFormScreen } from './screens/QuoteLineFormScreen';
import { QuotePreviewScreen } from './screens/QuotePreviewScreen';
import strings from './strings.json';

const permission = 'opportunities.edit';

export const quotesFeature = {
  name: 'quotes',
  strings,
  screens: [
    { name: ROUTES.QUOTE_DETAIL, component: QuoteDetailScreen, permission },
    { name: ROUTES.QUOTE_PREVIEW, component: QuotePreviewScreen, permission },
    { name: ROUTES.QUOTE_FORM, component: QuoteFormScreen, permission, isForm: true },
    { name: ROUTES.QUOTE_LINE_FORM, component: QuoteLineFormScreen, permission, isForm: true },
  ],
  recordTypes: [
    {
      entity: 'quotes',
      labelKey: 'quotes:quote',
      fieldsKey: 'quotes:fields',
      icon: FileText,
      getTitle: getQuoteTitle,
      detailScreen: ROUTES.QUOTE_DETAIL,
      formScreen: ROUTES.QUOTE_DETAIL,
    },
  ],
  detailSections: [
    { key: 'quotes', parentTypes: ['opportunity'], component: OpportunityQuotes, permission },
  ],
  briefingSources: [
    { key: 'quotes', parentTypes: ['company'], order: 15, useItems: useSentQuoteItems, permission },
  ],
  timelineEvents: [
    {
      type: 'quote_accepted',
      icon: FileCheck,
      tone: 'success',
      getTitle: ({ quoteNumber }) => t('quotes:events.accepted', { quoteNumber }),
    },
    {
      type: 'quote_declined',
      icon: FileX,
      tone: 'danger',
      getTitle: ({ quoteNumber }) => t('quotes:events.declined', { quoteNumber }),
    },
  ],
};
