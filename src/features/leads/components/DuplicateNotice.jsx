import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requiredEmailRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import { Notice } from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { hasDuplicateEmail } from '../../../utils/emails';
import { canEmailBeDuplicate } from '../leadForm';
import { getLeadName } from '../leadPresentation';

function DuplicateLookup({ email, leadId }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { records } = useRecordList('leads', { q: email });
  const duplicate = records.find((lead) => hasDuplicateEmail(lead, { id: leadId, email }));

  if (!duplicate) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={Users}
      message={t('duplicate.message', { name: getLeadName(duplicate) })}
      action={{
        label: t('duplicate.open'),
        onPress: () => navigation.push(ROUTES.LEAD_DETAIL, { id: duplicate.id }),
      }}
    />
  );
}

/** Names another lead that has the form's email, and offers to open it. */
export function DuplicateNotice({ form, lead }) {
  const email = useWatch({ control: form.control, name: 'email' }).trim();
  const needsLookup = canEmailBeDuplicate(lead, email) && requiredEmailRule.isValidSync(email);
  return needsLookup && <DuplicateLookup email={email} leadId={lead?.id} />;
}
