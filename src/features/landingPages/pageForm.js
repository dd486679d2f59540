import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, object, string } from 'yup';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  getContractSchema,
} from '../../api/validation';
import { normalizeSearchText } from '../../utils/search';
import { CONSENT_RULES, getConsentFormValues } from '../capture/consentForm';

const IDENTIFYING_FIELDS = ['firstName', 'lastName', 'email', 'company', 'phone'];
const DEFAULT_FIELDS = ['firstName', 'lastName', 'email', 'company'];
const { minLength, maxLength, pattern } = getContractSchema('LandingPageFields.slug');

export const STANDARD_FIELDS = [...IDENTIFYING_FIELDS, 'message'];

export const NEW_PAGE_LOCAL_VALUES = {
  published: false,
  views: 0,
  submissions: 0,
  conversionRate: null,
  url: null,
};

const getSlugMessage = () => t('landingPages:editor.slugRule', { minLength, maxLength });

export const pageResolver = yupResolver(
  object({
    title: buildRequiredTextRule('LandingPageFields.title').trim(),
    slug: string()
      .trim()
      .min(minLength, getSlugMessage)
      .max(maxLength, getSlugMessage)
      .matches(new RegExp(pattern), { message: getSlugMessage }),
    content: buildOptionalTextRule('LandingPageFields.content'),
    shareDescription: buildOptionalTextRule('LandingPageFields.shareDescription'),
    fields: array()
      .max(getContractSchema('LandingPageFormFields').maxItems, ({ max }) =>
        t('validation.maxItems', { count: max }),
      )
      .test(
        'identifiesLead',
        () => t('errors:FORM_FIELD_REQUIRED'),
        (fields) => fields.some((field) => IDENTIFYING_FIELDS.includes(field)),
      ),
    ...CONSENT_RULES,
    thankYouText: buildOptionalTextRule('LandingPageFields.thankYouText'),
  }),
);

export function getPageFormValues(page) {
  return {
    title: page?.title ?? '',
    slug: page?.slug ?? '',
    content: page?.content ?? '',
    shareDescription: page?.shareDescription ?? '',
    shareImageUrl: page?.shareImageUrl ?? null,
    fields: page?.fields ?? DEFAULT_FIELDS,
    ...getConsentFormValues(page),
    thankYouText: page?.thankYouText ?? '',
  };
}

export function suggestSlug(title) {
  const words =
    normalizeSearchText(title)
      .replace(/'/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  return words.join('-').slice(0, maxLength).replace(/-$/, '');
}
