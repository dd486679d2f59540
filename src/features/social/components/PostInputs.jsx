import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getContractSchema } from '../../../api/validation';
import { ImageField } from '../../../core/content/ImageField';
import { DateField, SelectField, TextField } from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { listLandingPageOptions } from '../postForm';

const MAX_BODY_LENGTH = getContractSchema('SocialPostFields.body').maxLength;

export function PostInputs({ form, post, pageOptions }) {
  const { t } = useTranslation('social');
  const landingPages = useCachedRecords('landing-pages');
  const hasPublishedPage = landingPages.some((page) => page.published);
  const body = useWatch({ control: form.control, name: 'body' });
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <>
      <SelectField {...getFieldProps('connectionId')} options={pageOptions} />
      <TextField
        {...getFieldProps('body')}
        kind="multiline"
        placeholder={t('editor.bodyPlaceholder')}
        hint={t('editor.bodyLength', { length: body.length, maxLength: MAX_BODY_LENGTH })}
        style={styles.body}
      />
      <ImageField {...getFieldProps('imageUrl')} />
      <SelectField
        {...getFieldProps('landingPageId')}
        options={listLandingPageOptions(landingPages, post)}
        hint={t(hasPublishedPage ? 'editor.landingPageHint' : 'editor.noLandingPageHint')}
      />
      <DateField
        {...getFieldProps('scheduledAt')}
        kind="instant"
        minimumDate={Date.now()}
        hint={t('editor.scheduleHint')}
        isOptional
      />
    </>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
});
