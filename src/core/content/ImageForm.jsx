import { yupResolver } from '@hookform/resolvers/yup';
import { t as translate } from 'i18next';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { usePermission } from '../../api/sessionHooks';
import { buildOptionalTextRule } from '../../api/validation';
import { Button, TextField } from '../../design-system';
import { ImageUpload } from './ImageUpload';
import { parseAddress } from './markdownElements';
import { PublicImage } from './PublicImage';

const resolver = yupResolver(
  object({
    label: buildOptionalTextRule('ShortText').trim(),
    url: string().test(
      'address',
      () => translate('images.required'),
      (text) => /^http/i.test(parseAddress(text) ?? ''),
    ),
  }),
);

/** Sheet content that resolves to the `{ label, url }` of an image. */
export function ImageForm({ element, closeSheet }) {
  const { t } = useTranslation();
  const canUpload = usePermission('marketing.edit');
  const [chosenUrl, setChosenUrl] = useState(element.url);
  const form = useForm({ resolver, defaultValues: { label: element.label, url: element.url } });
  const submitImage = form.handleSubmit(({ label, url }) =>
    closeSheet({ label, url: parseAddress(url) }),
  );

  function chooseUrl(url) {
    form.setValue('url', url);
    form.clearErrors('url');
    setChosenUrl(url);
  }

  return (
    <>
      {chosenUrl ? (
        <>
          <PublicImage url={chosenUrl} />
          <Button
            variant="text"
            size="compact"
            icon={RefreshCw}
            label={t('images.replace')}
            onPress={() => chooseUrl('')}
          />
        </>
      ) : (
        <>
          {canUpload && <ImageUpload onUploaded={chooseUrl} />}
          <TextField
            form={form}
            name="url"
            kind="verbatim"
            inputMode="url"
            label={t(canUpload ? 'images.alternativeAddress' : 'images.address')}
            placeholder={t('images.addressExample')}
            nextField="label"
          />
        </>
      )}
      <TextField
        form={form}
        name="label"
        label={t('markdown.labels.image')}
        hint={t('images.descriptionHint')}
        onSubmitEditing={submitImage}
      />
      <Button label={t('actions.done')} onPress={submitImage} />
    </>
  );
}
