import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Button, ErrorState, IconButton, layoutStyles, Row, Screen } from '../../../design-system';
import { useAttachmentSharing, useAttachmentUri } from '../../messages/attachmentHooks';
import { ZoomableImage } from '../components/ZoomableImage';

function Photo({ image }) {
  const { t } = useTranslation();
  const { data: uri, error, refresh } = useAttachmentUri(image);

  if (uri) {
    return <ZoomableImage uri={uri} label={image.fileName} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refresh} />
  ) : (
    <ActivityIndicator aria-label={t('states.loading')} style={layoutStyles.fill} />
  );
}

/** Route parameters: `images`, which are attachments, and `initialIndex`. */
export function PhotoViewerScreen({ route }) {
  const { t } = useTranslation('files');
  const { images, initialIndex } = route.params;
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const [shareImage, isSharing] = useAttachmentSharing(image);
  const hasSeveralImages = images.length > 1;

  return (
    <Screen
      title={image.fileName}
      subtitle={
        hasSeveralImages && t('viewer.position', { number: index + 1, total: images.length })
      }
      backButton={{ icon: CloseIcon, label: t('actions.close') }}
      footer={
        <Row>
          {hasSeveralImages && (
            <IconButton
              isRepeatable
              icon={ChevronLeft}
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            variant="tonal"
            icon={Share}
            label={t('viewer.share')}
            isLoading={isSharing}
            onPress={shareImage}
            style={layoutStyles.fill}
          />
          {hasSeveralImages && (
            <IconButton
              isRepeatable
              icon={ChevronRight}
              label={t('viewer.next')}
              disabled={index === images.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </Row>
      }
    >
      <Photo key={image.id} image={image} />
    </Screen>
  );
}
