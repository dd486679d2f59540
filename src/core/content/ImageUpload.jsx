import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorNotice, useAction } from '../../design-system';
import { getErrorMessage } from '../../i18n/errorMessages';
import { usePlatform } from '../../platform/PlatformContext';
import { OfflineNotice } from '../../sync/OfflineNotice';
import { useApi, useIsOffline } from '../../sync/syncHooks';
import { useSettingsOffer } from '../files/useSettingsOffer';

const SOURCES = [
  { name: 'library', icon: Images, pickPhotos: (files) => files.pickPhotos({ selectionLimit: 1 }) },
  { name: 'camera', icon: Camera, pickPhotos: (files) => files.takePhoto() },
];

/** Uploads a photo from the library or the camera, and passes its public URL to `onUploaded`. */
export function ImageUpload({ onUploaded }) {
  const { t } = useTranslation();
  const api = useApi();
  const isOffline = useIsOffline();
  const { files } = usePlatform();
  const offerSettings = useSettingsOffer();
  const [uploadingSource, setUploadingSource] = useState(null);
  const [errorMessage, setErrorMessage] = useState(undefined);

  const [uploadPhoto] = useAction(async (source) => {
    setErrorMessage(undefined);
    try {
      const [photo] = await source.pickPhotos(files).catch(offerSettings);
      if (photo) {
        setUploadingSource(source);
        const { url } = await api.uploadForm('/images', { file: photo.formDataValue });
        onUploaded(url);
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setUploadingSource(null);
    }
  });

  return (
    <Column gap="sm">
      <OfflineNotice message={t('images.offline')} />
      {SOURCES.map((source) => (
        <Button
          key={source.name}
          variant="tonal"
          icon={source.icon}
          label={t(source === uploadingSource ? 'images.uploading' : `images.${source.name}`)}
          isLoading={source === uploadingSource}
          disabled={isOffline}
          onPress={() => uploadPhoto(source)}
        />
      ))}
      <ErrorNotice message={errorMessage} />
    </Column>
  );
}
