import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import * as ROUTES from '../../../core/routes';
import { IconTile, radii, Row, spacing, Touchable, useTheme } from '../../../design-system';
import { useAttachmentUri } from '../attachmentHooks';

const THUMBNAIL_SIZE = 83;

/** Shows an icon until the image is on the phone. */
function ImageThumbnail({ attachment, onPress }) {
  const { t } = useTranslation('messages');
  const { colors } = useTheme();
  const { data: uri } = useAttachmentUri(attachment);

  return (
    <Touchable
      aria-label={t('attachments.open', { name: attachment.fileName })}
      accessibilityHint={attachment.isPending ? t('attachments.pending') : undefined}
      onPress={onPress}
      style={[
        styles.thumbnail,
        { backgroundColor: colors.neutralContainer, borderColor: colors.border },
      ]}
    >
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <ImageIcon size={22} color={colors.textSecondary} />
      )}
      {attachment.isPending && (
        <View style={styles.badge}>
          <IconTile icon={CloudUpload} tone="warning" size={26} />
        </View>
      )}
    </Touchable>
  );
}

/** Thumbnails that open the full-screen viewer. */
export function ImageGrid({ images }) {
  const navigation = useNavigation();
  if (images.length === 0) {
    return null;
  }

  return (
    <Row wrap style={styles.grid}>
      {images.map((attachment, initialIndex) => (
        <ImageThumbnail
          key={attachment.id}
          attachment={attachment}
          onPress={() => navigation.navigate(ROUTES.PHOTO_VIEWER, { images, initialIndex })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  badge: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
