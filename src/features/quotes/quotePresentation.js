import { t } from 'i18next';

const TONE_BY_STATUS = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'success',
  declined: 'danger',
  expired: 'warning',
  replaced: 'neutral',
};

/** A draft has no number until it has synced. */
export function getQuoteTitle({ number }) {
  return t(number ? 'quotes:numbered' : 'quotes:unnumbered', { number });
}

/** Returns Pill props. */
export function describeQuoteStatus({ status }) {
  return { tone: TONE_BY_STATUS[status], label: t(`quotes:statuses.${status}`) };
}
