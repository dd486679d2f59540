import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import {
  Avatar,
  DateField,
  FormScreen,
  ListGroup,
  ListItem,
  RecordFallbackScreen,
  SelectField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedCommand, useRecordEdits } from '../../../sync/syncHooks';
import { useCachedRecord, useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { getTodayInTimeZone } from '../../../utils/dates';
import { findRecordByEmails } from '../../../utils/emails';
import { useStages } from '../../stages/hooks';
import { listStageOptions } from '../../stages/stagePresentation';
import {
  buildConversionCommand,
  buildJoinCommand,
  conversionResolver,
  getConversionFormValues,
  getCreatedOpportunityId,
  getEditedConversionValues,
} from '../leadConversion';
import { getLeadName } from '../leadPresentation';

/** Lists the open opportunities of the company that the member may read. */
function useJoinableOpportunities(companyId) {
  const { records } = useRecordList('opportunities', { companyId, status: 'open' });
  return companyId ? records : [];
}

function OpportunityChoiceField({ form, opportunities }) {
  const { t } = useTranslation('leads');
  const formatAmount = useMoneyFormat(opportunities.map(({ amount }) => amount));
  const options = opportunities.map(({ id, title, amount }) => ({
    value: id,
    label: title,
    detail: formatAmount(amount),
  }));

  return (
    <SelectField
      form={form}
      name="joinedOpportunityId"
      label={t('convert.fields.joinedOpportunityId')}
      hint={
        opportunities.length > 0 && t('convert.openOpportunities', { count: opportunities.length })
      }
      options={[{ value: null, label: t('convert.newOpportunity') }, ...options]}
    />
  );
}

function ConversionEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { workspace, member } = useProfile();
  const { showSuccess } = useFeedback();
  const { amendCommand, submitCommand } = useRecordEdits();
  const editedItem = useEditedCommand('lead-conversions', lead.id);
  const stages = useStages();
  const contacts = useCachedRecords('contacts').filter(
    ({ id }) => id !== editedItem?.payload.contactId,
  );
  const existingContact = findRecordByEmails(contacts, lead);
  const openOpportunities = useJoinableOpportunities(
    lead.companyId ?? existingContact?.companyId,
  ).filter(({ id }) => id !== getCreatedOpportunityId(editedItem?.payload));

  const today = getTodayInTimeZone(workspace.timeZone);
  const contactName = existingContact?.name ?? getLeadName(lead);
  const form = useForm({
    resolver: conversionResolver,
    context: workspace,
    defaultValues: {
      ...getConversionFormValues({ workspace, member }, lead, stages),
      ...(editedItem && getEditedConversionValues(editedItem.payload)),
    },
  });
  const joinedOpportunityId = form.watch('joinedOpportunityId');
  const joinedOpportunity = useCachedRecord('opportunities', joinedOpportunityId) ?? {
    id: joinedOpportunityId,
  };
  // The server can already have applied a pending conversion, so its opportunity and role are fixed.
  const isPending = Boolean(editedItem) && !editedItem.error;
  const canChooseOpportunity =
    !isPending && (openOpportunities.length > 0 || joinedOpportunityId !== null);
  const getFieldProps = (name) => ({ form, name, label: t(`convert.fields.${name}`) });

  async function convertLead({ role, title, amount, closeDate, stageId }) {
    const conversion = { lead, existingContact, editedPayload: editedItem?.payload };
    const values = { title, amount, closeDate, stageId };
    const { payload, effects } = joinedOpportunityId
      ? buildJoinCommand({ ...conversion, role, opportunity: joinedOpportunity })
      : buildConversionCommand({ ...conversion, values, stages, memberId: member.id });
    await (editedItem
      ? amendCommand(editedItem, payload, { effects })
      : submitCommand('lead-conversions', payload, { effects, record: lead }));
    showSuccess(t('convert.done'));
    navigation.replace(ROUTES.OPPORTUNITY_DETAIL, { id: payload.opportunityId });
  }

  return (
    <FormScreen
      title={t('convert.title')}
      form={form}
      submitLabel={t(joinedOpportunityId ? 'convert.submitJoin' : 'convert.submit')}
      onSubmit={convertLead}
    >
      <ListGroup>
        <ListItem
          leading={<Avatar name={contactName} />}
          title={contactName}
          description={t(existingContact ? 'convert.existingContact' : 'convert.newContact')}
        />
      </ListGroup>
      {canChooseOpportunity && (
        <OpportunityChoiceField form={form} opportunities={openOpportunities} />
      )}
      {joinedOpportunityId ? (
        <TextField
          {...getFieldProps('role')}
          placeholder={t('convert.rolePlaceholder')}
          readOnly={isPending}
          hint={isPending && t('convert.roleFixed')}
        />
      ) : (
        <>
          <TextField {...getFieldProps('title')} nextField="amount" />
          <TextField {...getFieldProps('amount')} kind="amount" suffix={workspace.currency} />
          <DateField {...getFieldProps('closeDate')} minimumDate={today} />
          <SelectField {...getFieldProps('stageId')} options={listStageOptions(stages)} />
        </>
      )}
    </FormScreen>
  );
}

export function ConvertLeadScreen({ route }) {
  const query = useEditedRecord('leads', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ConversionEditor lead={query.record} />;
}
