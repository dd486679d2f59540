import Search from 'lucide-react-native/icons/search';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BareTextInput } from '../forms/BareTextInput';
import { useTheme } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const MAX_SEARCH_LENGTH = 255;

export function SearchField({ placeholder, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Search size={18} color={colors.textTertiary} />
      <BareTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={CloseIcon}
          iconSize={18}
          color="textTertiary"
          label={t('actions.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radii.control },
});
