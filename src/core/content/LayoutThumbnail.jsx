import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { useTheme } from '../../design-system';

// Each shape is `[width, height, color]`.
const SHAPES_BY_PATTERN = [
  [/^# /, [['80%', 6, 'heading']]],
  [/^#/, [['50%', 4, 'heading']]],
  [/^!\[/, [['100%', 22, 'image']]],
  [/^>/, [['100%', 16, 'tint']]],
  [/"button"\)$/, [['52%', 9, 'brand']]],
  [
    /^\|/,
    [
      ['100%', 5, 'tint'],
      ['100%', 1, 'heading'],
      ['100%', 1, 'heading'],
    ],
  ],
  [
    /^(-|1\.) /,
    [
      ['60%', 2, 'text'],
      ['72%', 2, 'text'],
      ['52%', 2, 'text'],
    ],
  ],
  [/^---/, [['100%', 1, 'text']]],
];
const PARAGRAPH_SHAPES = [['92%', 2, 'text']];

function listShapes(block) {
  return SHAPES_BY_PATTERN.find(([pattern]) => pattern.test(block))?.[1] ?? PARAGRAPH_SHAPES;
}

/** A sketch of Markdown `blocks` in the workspace's color. */
export function LayoutThumbnail({ blocks }) {
  const { colors, isDark } = useTheme();
  const { brand } = useProfile().workspace;
  const brandColor = (isDark ? brand?.darkModeTextColor : brand?.textColor) ?? colors.primary;
  const styleByColor = {
    heading: { backgroundColor: colors.textSecondary },
    text: { backgroundColor: colors.inputBorder, opacity: 0.55 },
    image: { backgroundColor: colors.neutralContainer },
    tint: { backgroundColor: brandColor, opacity: 0.2 },
    brand: { backgroundColor: brandColor },
  };

  return (
    <View style={styles.page}>
      {blocks.flatMap(listShapes).map(([width, height, color], index) => (
        <View key={index} style={[styles.shape, { width, height }, styleByColor[color]]}>
          {color === 'image' && <ImageIcon size={12} color={colors.textTertiary} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: 80, gap: 3, overflow: 'hidden' },
  shape: { alignItems: 'center', justifyContent: 'center', borderRadius: 3 },
});
