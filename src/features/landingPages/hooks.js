import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/ApiError';
import * as ROUTES from '../../core/routes';
import { useConfirmedRequest } from '../../sync/useConfirmedRequest';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { pickValidConsentValues } from '../capture/consentForm';
import { getCustomFieldPath } from '../customFields/customFieldValues';
import { useCustomFields } from '../customFields/hooks';
import { fetchPagePreview, publishLandingPage } from './api';
import { STANDARD_FIELDS } from './pageForm';

const CONTENT_FIELDS = [
  'title',
  'slug',
  'content',
  'fields',
  'thankYouText',
  'consentText',
  'privacyUrl',
  'confirmsConsent',
  'shareDescription',
  'shareImageUrl',
];

/** An undefined `published` lists every page. */
export function usePageList(published) {
  return useRecordList('landing-pages', { published });
}

/** Only an admin's phone has the page's capture source, which can hold an unsent edit. */
export function useIsFormClosed(page) {
  const source = useCachedRecord('capture-sources', page.id);
  return (source?.enabled ?? page.isFormEnabled) === false;
}

/** Lists the `{ value, label }` of each field that a page's form can have. */
export function useFormFieldOptions() {
  const { t } = useTranslation('landingPages');
  const customFields = useCustomFields('leads');

  return [
    ...STANDARD_FIELDS.map((value) => ({ value, label: t(`formFields.${value}`) })),
    ...customFields.map((field) => ({ value: getCustomFieldPath(field), label: field.name })),
  ];
}

/**
 * Returns `assertSlugAvailable(slug)`. Pages share their slugs with web forms, which only an
 * admin's phone has, so the server can still refuse a slug that passes.
 */
export function useSlugCheck(pageId) {
  const pages = useCachedRecords('landing-pages');
  const captureSources = useCachedRecords('capture-sources');

  return function assertSlugAvailable(slug) {
    const webForms = captureSources.filter((source) => source.kind === 'web_form');
    if ([...pages, ...webForms].some((record) => record.slug === slug && record.id !== pageId)) {
      throw new ApiError({ code: 'SLUG_TAKEN', message: `slug "${slug}" is already used` });
    }
  };
}

/** Returns `openPreview(page)`, for a saved page or the values of its form. */
export function useOpenPreview() {
  const navigation = useNavigation();
  return ({ title, content, fields, ...values }) =>
    navigation.navigate(ROUTES.LANDING_PAGE_PREVIEW, {
      title,
      content,
      fields,
      ...pickValidConsentValues(values),
    });
}

export function usePagePreview(values) {
  return useServerQuery({
    queryKey: ['landing-page-preview', values],
    fetchData: (api) => fetchPagePreview(api, values),
    isPersisted: false,
  });
}

/** Returns `requestPublication(page)`, for the page as it is on screen. */
export function usePagePublication() {
  const sendConfirmedRequest = useConfirmedRequest('landing-pages', CONTENT_FIELDS);
  return (page) => sendConfirmedRequest(page, publishLandingPage);
}
