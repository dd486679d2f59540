import { t } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Upload from 'lucide-react-native/icons/upload';
import { getEnumValues } from '../../api/validation';

/** @typedef {import('../../api/schema').components['schemas']['Lead']} Lead */

export const LEAD_STATUS_TONES = {
  new: 'primary',
  contacted: 'warning',
  qualified: 'info',
  converted: 'success',
  disqualified: 'neutral',
};

export const LEAD_SOURCE_ICONS = {
  web_form: Globe,
  email: Mail,
  social: Share2,
  landing_page: PanelsTopLeft,
  manual: Pencil,
  import: Upload,
};

/** @param {Lead} lead Only a social lead can be anonymous. */
export function getLeadName(lead) {
  const fullName = [lead.firstName, lead.lastName].filter(Boolean).join(' ');
  const name = fullName || lead.company || lead.email || lead.phone;
  return !name && lead.source === 'social' ? t('leads:unknownSender') : name;
}

/** The first of company, email and phone that is not already the lead's name. */
export function getLeadSubtitle(lead) {
  const name = getLeadName(lead);
  return [lead.company, lead.email, lead.phone].find((text) => text && text !== name);
}

export function listLeadStatusOptions() {
  return getEnumValues('LeadStatus').map((value) => ({
    value,
    label: t(`leads:statuses.${value}`),
  }));
}

export function listLeadSourceOptions() {
  return getEnumValues('LeadSource').map((value) => ({
    value,
    label: t(`leads:sources.${value}`),
  }));
}
