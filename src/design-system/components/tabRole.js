import { t } from 'i18next';
import { Platform } from 'react-native';

/** iOS has no trait for the role "tab", so there the control's value says what it is. */
export function buildTabRoleProps(index, tabCount) {
  return Platform.OS === 'ios'
    ? { role: 'tab', 'aria-valuetext': t('tabPosition', { position: index + 1, tabCount }) }
    : { role: 'tab' };
}
