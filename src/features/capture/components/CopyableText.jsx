import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  radii,
  spacing,
  Typography,
  useCopyText,
  useTheme,
  ValueText,
} from '../../../design-system';

const MAX_LINE_COUNT = 5;

export function CopyableText({ title, help, text, copyLabel }) {
  const { colors } = useTheme();
  const copyText = useCopyText();

  return (
    <Card>
      <Column gap="xxs">
        <Typography role="heading" variant="bodyStrong">
          {title}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {help}
        </Typography>
      </Column>
      <View style={[styles.preview, { backgroundColor: colors.neutralContainer }]}>
        <ValueText
          variant="label"
          color="textSecondary"
          numberOfLines={MAX_LINE_COUNT}
          value={text}
        />
      </View>
      <Button variant="tonal" icon={Copy} label={copyLabel} onPress={() => copyText(text)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { padding: spacing.md, borderRadius: radii.control },
});
