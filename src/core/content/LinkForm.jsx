import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { Button, Chip, ChipGroup, TextField } from '../../design-system';
import { useCachedRecords } from '../../sync/useRecordList';
import { FORM_ANCHOR, parseAddress } from './markdownElements';

const MAX_SUGGESTED_PAGE_COUNT = 4;

function useSuggestedTargets(hasForm) {
  const { t } = useTranslation();
  const pages = useCachedRecords('landing-pages')
    .filter((page) => page.url)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .slice(0, MAX_SUGGESTED_PAGE_COUNT);
  return hasForm ? [{ title: t('markdown.pageForm'), url: FORM_ANCHOR }] : pages;
}

/**
 * Sheet content that resolves to the `{ label, url }` of a link or a button.
 * @param {boolean} [props.hasForm] The text belongs to a page, whose form can be the target.
 */
export function LinkForm({ element, hasForm, closeSheet }) {
  const { t } = useTranslation();
  const targets = useSuggestedTargets(hasForm);
  const parseTarget = (text) => (hasForm && text === FORM_ANCHOR ? text : parseAddress(text));
  const form = useForm({
    defaultValues: { label: element.label, url: element.url },
    resolver: yupResolver(
      object({
        label: buildRequiredTextRule('Name').trim(),
        url: string().test('address', t('markdown.invalidAddress'), (text) =>
          Boolean(parseTarget(text)),
        ),
      }),
    ),
  });
  const currentUrl = useWatch({ control: form.control, name: 'url' });
  const submitLink = form.handleSubmit(({ label, url }) =>
    closeSheet({ label, url: parseTarget(url) }),
  );

  return (
    <>
      <TextField
        form={form}
        name="label"
        label={t(`markdown.labels.${element.kind}`)}
        autoFocus={!element.label}
        nextField="url"
      />
      <TextField
        form={form}
        name="url"
        kind="verbatim"
        inputMode="url"
        label={t('markdown.address')}
        placeholder={t('markdown.addressExample')}
        hint={t('markdown.addressHint')}
        onSubmitEditing={submitLink}
      />
      {targets.length > 0 && (
        <ChipGroup>
          {targets.map(({ title, url }) => (
            <Chip
              key={url}
              label={title}
              isSelected={url === currentUrl}
              onPress={() => form.setValue('url', url, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <Button label={t('actions.done')} onPress={submitLink} />
    </>
  );
}
