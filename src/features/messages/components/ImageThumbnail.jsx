import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radii, Touchable, useTheme } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useServerQuery } from '../../../sync/useServerQuery';
import { downloadAttachment } from '../api';

const THUMBNAIL_SIZE = 84;

/** Shows an icon until the image is on the phone. */
export function ImageThumbnail({ attachment, isOpening, ...touchableProps }) {
  const { colors } = useTheme();
  const { files } = usePlatform();
  // A downloaded file lasts until the next launch, and an attachment never changes.
  const { data: uri } = useServerQuery({
    queryKey: ['attachment', attachment.id],
    fetchData: (api) => downloadAttachment(api, attachment, files.downloadToUri),
    isPersisted: false,
    staleTime: Infinity,
    gcTime: Infinity,
  });

  return (
    <Touchable
      style={[
        styles.thumbnail,
        { backgroundColor: colors.neutralContainer, borderColor: colors.border },
      ]}
      {...touchableProps}
    >
      {uri && <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
      {!uri && !isOpening && <ImageIcon size={22} color={colors.textSecondary} />}
      {isOpening && <ActivityIndicator />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
