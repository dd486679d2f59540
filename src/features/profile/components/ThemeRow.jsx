import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ListItem, useDialogs, useThemePreference } from '../../../design-system';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

export function ThemeRow() {
  const { t } = useTranslation('profile');
  const [preference, setPreference] = useThemePreference();
  const { chooseOption } = useDialogs();

  async function chooseTheme() {
    const option = await chooseOption({
      title: t('theme.title'),
      options: THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.options.${value}`) })),
      selectedValue: preference,
    });
    if (option) {
      setPreference(option.value);
    }
  }

  return (
    <ListItem
      title={t('theme.title')}
      description={t(`theme.options.${preference}`)}
      icon={SunMoon}
      tone="info"
      onPress={chooseTheme}
    />
  );
}
