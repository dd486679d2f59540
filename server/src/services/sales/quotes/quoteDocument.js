import { Company } from '../../../models/Company.js';
import { Contact } from '../../../models/Contact.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { renderPage } from '../../../views/render.js';
import { getBrand, loadPrintBrand } from '../../core/brand/brand.js';
import { getRecord } from '../../core/records/recordStore.js';
import { getCurrencyDigits } from '../../core/workspaces/workspaceCurrency.js';
import { formatInstant, getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { getQuoteStatus } from './quoteExpiry.js';
import { formatQuoteNumber } from './quotes.js';
import { calculateQuoteTotals } from './quoteTotals.js';

const LOCALE = 'en-US';
const MAX_FRACTION_DIGIT_COUNT = 4;

const dateFormatter = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeZone: 'UTC' });
const numberFormatter = new Intl.NumberFormat(LOCALE, {
  maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT,
});

function formatDate(date) {
  return dateFormatter.format(new Date(date));
}

/** Reads what a quote prints from other records. Sending stores it on the quote. */
export async function loadQuoteHeading(context, quote) {
  const { title, contactId, companyId } = await getRecord(
    context,
    Opportunity,
    quote.opportunityId,
  );
  const contact = await getRecord(context, Contact, contactId);
  const company = companyId && (await getRecord(context, Company, companyId));

  return {
    title,
    sellerName: context.workspace.name,
    sellerAddress: context.workspace.postalAddress ?? null,
    recipientName: contact.name,
    recipientEmail: contact.email,
    recipientCompany: company?.name ?? contact.company,
    recipientAddress: company?.address ?? contact.address,
  };
}

function describeStatus(workspace, quote) {
  const { answeredAt, answeredByName } = quote;
  switch (getQuoteStatus(workspace, quote)) {
    case 'draft':
      return 'Draft';
    case 'accepted':
      return `Accepted by ${answeredByName} on ${formatInstant(workspace, answeredAt)}`;
    case 'declined':
      return `Declined on ${formatInstant(workspace, answeredAt)}`;
    case 'expired':
      return 'This quote has expired';
    case 'replaced':
      return 'Replaced by a newer quote';
    default:
      return null;
  }
}

function formatFigures({ currency }, lineItems) {
  const totals = calculateQuoteTotals(lineItems, getCurrencyDigits(currency));
  // Intl formats a decimal string exactly, without converting it to a float.
  const options = { style: 'currency', currency };
  const formatAmount = new Intl.NumberFormat(LOCALE, options).format;
  const formatPrice = new Intl.NumberFormat(LOCALE, {
    ...options,
    maximumFractionDigits: MAX_FRACTION_DIGIT_COUNT,
  }).format;
  const formatPercent = (percent) => (Number(percent) ? `${numberFormatter.format(percent)}%` : '');

  return {
    lines: lineItems.map((line, index) => ({
      name: line.name,
      quantity: numberFormatter.format(line.quantity),
      unitPrice: formatPrice(line.unitPrice),
      discount: formatPercent(line.discountPercent),
      tax: formatPercent(line.taxPercent),
      amount: formatAmount(totals.lineAmounts[index]),
    })),
    subtotals: [
      { label: 'Subtotal', amount: formatAmount(totals.subtotalAmount) },
      ...totals.taxes.map(({ percent, amount }) => ({
        label: `Tax ${formatPercent(percent)}`,
        amount: formatAmount(amount),
      })),
    ],
    total: formatAmount(totals.totalAmount),
  };
}

/** Returns the texts that the quote's page, email and PDF all show. */
export async function buildQuoteDocument(context, quote) {
  const { workspace } = context;
  return {
    ...(quote.heading ?? (await loadQuoteHeading(context, quote))),
    ...formatFigures(workspace, quote.lineItems),
    number: formatQuoteNumber(quote),
    date: formatDate(getWorkspaceDate(workspace, quote.sentAt ?? new Date())),
    validUntil: quote.validUntil && formatDate(quote.validUntil),
    terms: quote.terms,
    statusText: describeStatus(workspace, quote),
    brand: getBrand(workspace),
  };
}

/** Without the customer's `url`, the page is a preview that has no form and no download. */
export async function renderQuotePage(context, quote, url) {
  const quoteDocument = await buildQuoteDocument(context, quote);
  const status = getQuoteStatus(context.workspace, quote);
  return renderPage('quotePage', {
    ...quoteDocument,
    workspaceName: quoteDocument.sellerName,
    url,
    isAnswerable: Boolean(url) && status === 'sent',
    isAccepted: status === 'accepted',
  });
}

export async function buildQuoteFile(context, quote) {
  const quoteDocument = await buildQuoteDocument(context, quote);
  // Loaded on first use, because pdfkit would slow the server's start.
  const { renderQuotePdf } = await import('../../../views/quotePdf/quotePdf.js');

  return {
    fileName: `Quote-${quoteDocument.number}.pdf`,
    contentType: 'application/pdf',
    content: await renderQuotePdf(quoteDocument, await loadPrintBrand(context)),
  };
}
