import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Tag from 'lucide-react-native/icons/tag';
import UserCheck from 'lucide-react-native/icons/user-check';

export const ICON_BY_ACTION_TYPE = {
  assign: UserCheck,
  add_tag: Tag,
  send_email: Mail,
  create_task: SquareCheckBig,
  set_field: PencilLine,
  notify: Bell,
  enroll: Route,
};
