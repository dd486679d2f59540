import History from 'lucide-react-native/icons/history';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import * as ROUTES from '../../core/routes';
import { AuditLogScreen } from './screens/AuditLogScreen';
import strings from './strings.json';

export const auditFeature = {
  name: 'audit',
  strings,
  screens: [{ name: ROUTES.AUDIT_LOG, component: AuditLogScreen, permission: 'audit.read' }],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.AUDIT_LOG,
      labelKey: 'audit:title',
      descriptionKey: 'audit:description',
      icon: ScrollText,
      permission: 'audit.read',
    },
  ],
  detailActions: [
    {
      icon: History,
      labelKey: 'audit:detailAction',
      screen: ROUTES.AUDIT_LOG,
      buildParams: ({ id }) => ({ recordId: id }),
    },
  ],
};
