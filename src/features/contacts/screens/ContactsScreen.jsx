import SquareUser from 'lucide-react-native/icons/square-user';
import { useCommonFields } from '../../../core/lists/filters/fieldHooks';
import * as ROUTES from '../../../core/routes';
import { DirectoryScreen } from '../../lists/components/DirectoryScreen';
import { buildDirectoryDeclaration } from '../../lists/directoryDeclaration';
import { ContactRow } from '../components/ContactRow';

const CONTACT_LIST_DECLARATION = buildDirectoryDeclaration('contacts');

export function ContactsScreen() {
  return (
    <DirectoryScreen
      declaration={CONTACT_LIST_DECLARATION}
      icon={SquareUser}
      formScreen={ROUTES.CONTACT_FORM}
      fields={useCommonFields()}
      renderRow={(contact, rowProps) => <ContactRow contact={contact} {...rowProps} />}
    />
  );
}
