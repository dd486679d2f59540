import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../design-system';

export function PostalAddressField({ form }) {
  const { t } = useTranslation();

  return (
    <TextField
      form={form}
      name="address"
      kind="multiline"
      label={t('person.address')}
      autoCapitalize="words"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72 },
});
