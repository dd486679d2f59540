import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { FormScreen, Notice, Pill, Row, TextField, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { parseAddressList } from '../addressList';
import { RoleField } from '../components/RoleField';
import { invitationResolver, MAX_ADDRESS_COUNT, sendInvitations } from '../invitationForm';

const DEFAULT_VALUES = { addressList: '', role: 'rep' };

export function InviteMemberScreen({ navigation }) {
  const { t } = useTranslation('members');
  const { api, requestSync } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const { showSuccess, showError } = useFeedback();
  const [sentCount, setSentCount] = useState(0);
  const form = useForm({ resolver: invitationResolver, defaultValues: DEFAULT_VALUES });
  const addressList = useWatch({ control: form.control, name: 'addressList' });
  const { emails } = useMemo(() => parseAddressList(addressList), [addressList]);

  /** Leaves the unsent addresses in the field, for another attempt. */
  function reportFailure({ sentEmails, unsentEmails, error }) {
    if (!navigation.isFocused()) {
      showError(error);
      return;
    }
    setSentCount(sentCount + sentEmails.length);
    form.setValue('addressList', unsentEmails.join('\n'));
    throw error;
  }

  function reportSuccess({ sentEmails, memberEmails }) {
    const summary = t('invite.listSent', { count: sentEmails.length, email: sentEmails[0] });
    const count = memberEmails.length;
    showSuccess(count > 0 ? t('invite.membersSkipped', { summary, count }) : summary);
    if (navigation.isFocused()) {
      navigation.popTo(ROUTES.MEMBERS, { tabKey: 'invited' });
    }
  }

  async function submitInvitations({ role }) {
    const result = await sendInvitations(api, emails, role);
    await requestSync();

    if (result.error) {
      reportFailure(result);
    } else if (result.sentEmails.length === 0) {
      form.setError('addressList', { message: t('invite.allMembers', { count: emails.length }) });
    } else {
      reportSuccess(result);
    }
  }

  return (
    <FormScreen
      title={t('invite.title')}
      form={form}
      submitLabel={t('invite.submit', { count: Math.max(emails.length, 1) })}
      onSubmit={submitInvitations}
      disabledReason={offlineReason}
    >
      {sentCount > 0 && <Notice message={t('invite.partlySent', { count: sentCount })} />}
      <TextField
        form={form}
        name="addressList"
        kind="multiline"
        label={t('fields.email')}
        hint={t('invite.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {emails.length > 1 && (
        <Row wrap gap="xs">
          {emails.slice(0, MAX_ADDRESS_COUNT).map((email) => (
            <Pill key={email} tone="primary" label={email} />
          ))}
        </Row>
      )}
      <RoleField form={form} name="role" label={t('fields.role')} />
    </FormScreen>
  );
}
