import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice, spacing } from '../../../design-system';

export function AwayNotice({ onReturn }) {
  const { t } = useTranslation('tickets');

  return (
    <View style={styles.frame}>
      <Notice
        tone="warning"
        icon={Moon}
        message={t('away.notice')}
        action={{ label: t('away.end'), onPress: onReturn }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
