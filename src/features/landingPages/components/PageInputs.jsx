import { useTranslation } from 'react-i18next';
import { MarkdownField, TextField } from '../../../design-system';
import { suggestSlug } from '../pageForm';
import { FormFieldPicker } from './FormFieldPicker';

/** `page` is undefined for a new page, whose slug follows its title until the user types one. */
export function PageInputs({ form, page }) {
  const { t } = useTranslation('landingPages');
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  function handleTitleChange(title) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    if (!page && form.getValues('slug') === suggestSlug(form.getValues('title'))) {
      form.setValue('slug', suggestSlug(title), options);
    }
    form.setValue('title', title, options);
  }

  return (
    <>
      <TextField {...getFieldProps('title')} nextField="slug" onChangeText={handleTitleChange} />
      <TextField
        {...getFieldProps('slug')}
        kind="verbatim"
        hint={t(page?.published ? 'editor.publishedSlugHint' : 'editor.slugHint')}
        nextField="content"
      />
      <MarkdownField {...getFieldProps('content')} />
      <FormFieldPicker {...getFieldProps('fields')} />
      <TextField
        {...getFieldProps('thankYouText')}
        kind="multiline"
        hint={t('editor.thankYouHint')}
      />
    </>
  );
}
