import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useDraftRecord } from '../../../sync/useDraftRecord';
import { useEditedRecord } from '../../../sync/useRecord';
import { PageInputs } from '../components/PageInputs';
import { useOpenPreview, usePagePublication, useSlugCheck } from '../hooks';
import { getPageFormValues, NEW_PAGE_LOCAL_VALUES, pageResolver } from '../pageForm';
import { useSampleConfirmation } from '../useSampleConfirmation';

const FIELDS_BY_ERROR_CODE = { SLUG_TAKEN: 'slug' };

function PageEditor({ page }) {
  const { t } = useTranslation('landingPages');
  const isOffline = useIsOffline();
  const { showSuccess } = useFeedback();
  const openPreview = useOpenPreview();
  const form = useForm({ resolver: pageResolver, defaultValues: getPageFormValues(page) });
  const { recordId, saveDraft, submitDraft } = useDraftRecord('landing-pages', {
    form,
    record: page,
    localValues: NEW_PAGE_LOCAL_VALUES,
    getFormValues: getPageFormValues,
  });
  const assertSlugAvailable = useSlugCheck(recordId);
  const requestPublication = usePagePublication();
  const confirmSamples = useSampleConfirmation(page);
  const closeEditor = useCloseEditor(ROUTES.LANDING_PAGE_DETAIL, recordId);

  async function savePage(values) {
    assertSlugAvailable(values.slug);
    await saveDraft(values);
    showSuccess(t('editor.saved'));
    closeEditor();
  }

  async function savePublishedPage(values) {
    if (await confirmSamples(values)) {
      await savePage(values);
    }
  }

  async function publishPage(values) {
    assertSlugAvailable(values.slug);
    if (!(await confirmSamples(values))) {
      return;
    }
    await submitDraft(values, () => requestPublication({ id: recordId, ...values }));
    showSuccess(t('publish.done'));
    closeEditor();
  }

  const submitProps = page?.published
    ? { submitLabel: t('editor.saveChanges'), onSubmit: savePublishedPage }
    : {
        submitLabel: t('publish.action'),
        onSubmit: publishPage,
        secondarySubmit: { label: t('editor.saveDraft'), onSubmit: savePage },
        disabledReason: isOffline ? t('editor.offline') : undefined,
      };

  return (
    <FormScreen
      title={t(page ? 'editor.editTitle' : 'editor.createTitle')}
      actions={[
        { icon: Eye, label: t('preview.title'), onPress: () => openPreview(form.getValues()) },
      ]}
      form={form}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
      {...submitProps}
    >
      <ConflictNotice parentId={recordId} />
      {page?.published && <Notice icon={Globe} message={t('editor.publishedNotice')} />}
      <PageInputs form={form} page={page} />
    </FormScreen>
  );
}

export function LandingPageFormScreen({ route }) {
  const pageId = route.params?.id;
  const query = useEditedRecord('landing-pages', pageId);

  if (pageId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <PageEditor page={query.record} />;
}
