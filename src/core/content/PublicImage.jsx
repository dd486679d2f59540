import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../design-system';

// The shape of a link preview on Facebook and LinkedIn.
const ASPECT_RATIO = 1.91;

/** An icon shows while the image loads, and when it cannot be loaded. */
export function PublicImage({ url, resizeMode = 'contain', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [loadedUrl, setLoadedUrl] = useState(null);

  return (
    <View
      accessible
      role="img"
      aria-label={t('markdown.image')}
      style={[styles.frame, { backgroundColor: colors.neutralContainer }, style]}
    >
      {loadedUrl !== url && <ImageIcon size={28} color={colors.textTertiary} />}
      <Image
        source={{ uri: url }}
        resizeMode={resizeMode}
        onLoad={() => setLoadedUrl(url)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
});
