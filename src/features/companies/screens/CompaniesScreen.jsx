import Building from 'lucide-react-native/icons/building-complex';
import * as ROUTES from '../../../core/routes';
import { DirectoryScreen } from '../../lists/components/DirectoryScreen';
import { buildDirectoryDeclaration } from '../../lists/directoryDeclaration';
import { CompanyRow } from '../components/CompanyRow';

const COMPANY_LIST_DECLARATION = buildDirectoryDeclaration('companies');

export function CompaniesScreen() {
  return (
    <DirectoryScreen
      declaration={COMPANY_LIST_DECLARATION}
      icon={Building}
      formScreen={ROUTES.COMPANY_FORM}
      renderRow={(company, rowProps) => <CompanyRow company={company} {...rowProps} />}
    />
  );
}
