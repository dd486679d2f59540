import { useTranslation } from 'react-i18next';
import { LayoutPicker } from '../../../core/content/LayoutPicker';
import { MarkdownField } from '../../../core/content/MarkdownField';
import { TextField, useFieldSetter } from '../../../design-system';
import { ConsentInputs } from '../../capture/components/ConsentInputs';
import { suggestSlug } from '../pageForm';
import { FormFieldPicker } from './FormFieldPicker';
import { SharingInputs } from './SharingInputs';

/** `page` is undefined for a new page, whose slug follows its title until the user types one. */
export function PageInputs({ form, page }) {
  const { t } = useTranslation('landingPages');
  const setFieldValue = useFieldSetter(form);
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  function handleTitleChange(title) {
    if (!page && form.getValues('slug') === suggestSlug(form.getValues('title'))) {
      setFieldValue('slug', suggestSlug(title));
    }
    setFieldValue('title', title);
  }

  return (
    <>
      <LayoutPicker form={form} name="content" namespace="landingPages" />
      <TextField {...getFieldProps('title')} nextField="slug" onChangeText={handleTitleChange} />
      <TextField
        {...getFieldProps('slug')}
        kind="verbatim"
        hint={t(page?.published ? 'editor.publishedSlugHint' : 'editor.slugHint')}
        nextField="content"
      />
      <MarkdownField {...getFieldProps('content')} hasForm />
      <FormFieldPicker {...getFieldProps('fields')} />
      <ConsentInputs form={form} />
      <TextField
        {...getFieldProps('thankYouText')}
        kind="multiline"
        hint={t('editor.thankYouHint')}
      />
      <SharingInputs form={form} />
    </>
  );
}
