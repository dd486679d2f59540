import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, IconButton, layoutStyles, Row, useDialogs } from '../../design-system';
import { ImageUpload } from './ImageUpload';
import { PublicImage } from './PublicImage';

function UploadSheet({ closeSheet }) {
  return <ImageUpload onUploaded={closeSheet} />;
}

/**
 * Holds the URL of one uploaded image, or null. The upload runs in a sheet, which keeps the form
 * from being submitted meanwhile.
 * @param {import('react').ReactNode} [props.preview] Replaces the plain image.
 */
export function ImageField({ form, name, label, hint, preview }) {
  const { t } = useTranslation();
  const { showSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name });
  const url = field.value;

  async function chooseImage() {
    const uploadedUrl = await showSheet(UploadSheet, {
      title: t('images.add'),
      subtitle: t('images.publicNotice'),
    });
    if (uploadedUrl) {
      field.onChange(uploadedUrl);
    }
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      {preview ?? (Boolean(url) && <PublicImage url={url} />)}
      <Row>
        <Button
          variant="tonal"
          size="compact"
          icon={url ? RefreshCw : ImagePlus}
          label={t(url ? 'images.replace' : 'images.add')}
          onPress={chooseImage}
          style={layoutStyles.fill}
        />
        {Boolean(url) && (
          <IconButton
            icon={Trash}
            iconSize={20}
            color="danger"
            label={t('images.remove')}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
