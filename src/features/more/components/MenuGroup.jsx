import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListItem } from '../../../design-system';

/** @param {{ menuItems: import('../../../core/featureRegistry').MenuItem[] }} props */
export function MenuGroup({ title, tone, menuItems }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (menuItems.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {menuItems.map(({ screen, labelKey, descriptionKey, icon }) => (
        <ListItem
          key={screen}
          aria-label={t(labelKey)}
          accessibilityHint={descriptionKey && t(descriptionKey)}
          title={t(labelKey)}
          description={descriptionKey && t(descriptionKey)}
          icon={icon}
          tone={tone}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </ListGroup>
  );
}
