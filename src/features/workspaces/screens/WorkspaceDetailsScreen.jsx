import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile, useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  DetailRow,
  FormScreen,
  ListGroup,
  ListItem,
  SelectField,
  TextField,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { updateWorkspace } from '../api';
import { InboundAddresses } from '../components/InboundAddresses';
import { getCurrencyLabel } from '../currencies';
import { getPhoneTimeZone, listTimeZoneOptions } from '../timeZones';
import { detailsResolver, pickChangedValues } from '../workspaceForms';

export function WorkspaceDetailsScreen({ navigation }) {
  const { t } = useTranslation('workspaces');
  const { id, name, timeZone, postalAddress, currency } = useProfile().workspace;
  const session = useSession();
  const api = useApi();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone, getPhoneTimeZone()),
    [timeZone],
  );
  const form = useForm({
    resolver: detailsResolver,
    defaultValues: { name, timeZone, postalAddress: postalAddress ?? '' },
  });

  async function saveDetails(values) {
    await updateWorkspace(api, id, pickChangedValues(values, form.formState.defaultValues));
    await session.reloadProfile();
    showSuccess(t('details.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('details.title')}
      form={form}
      onSubmit={saveDetails}
      disabledReason={offlineReason}
    >
      <TextField form={form} name="name" kind="name" label={t('fields.name')} />
      <SelectField
        form={form}
        name="timeZone"
        label={t('fields.timeZone')}
        hint={t('details.timeZoneHint')}
        options={timeZoneOptions}
      />
      <TextField
        form={form}
        name="postalAddress"
        kind="multiline"
        label={t('fields.postalAddress')}
        hint={t('details.postalAddressHint')}
        autoComplete="street-address"
        style={styles.postalAddress}
      />
      <ListGroup>
        <DetailRow label={t('fields.currency')} value={getCurrencyLabel(currency)} />
      </ListGroup>
      <InboundAddresses />
      <ListGroup>
        <ListItem
          title={t('delete.action')}
          titleColor="danger"
          description={t('delete.description')}
          icon={Trash}
          tone="danger"
          onPress={() => navigation.navigate(ROUTES.DELETE_WORKSPACE)}
        />
      </ListGroup>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  postalAddress: { minHeight: 84 },
});
