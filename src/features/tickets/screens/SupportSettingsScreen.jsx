import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfile } from '../../../api/sessionHooks';
import { buildIntegerRule, getEnumValues } from '../../../api/validation';
import {
  Column,
  NumberField,
  Row,
  SectionTitle,
  SelectField,
  ToggleField,
  Typography,
} from '../../../design-system';
import { SupportSettingsForm } from '../components/SupportSettingsForm';
import { getDueHours } from '../ticketRules';

const PRIORITY_ROWS = [
  ['urgent', 'high'],
  ['normal', 'low'],
];

const hoursRule = buildIntegerRule('TargetHours');
const settingsResolver = yupResolver(
  object({
    ticketDueHours: object({
      urgent: hoursRule,
      high: hoursRule,
      normal: hoursRule,
      low: hoursRule,
    }),
    firstReplyHours: hoursRule.nullable(),
  }),
);

export function SupportSettingsScreen() {
  const { t } = useTranslation('tickets');
  const { workspace } = useProfile();
  const form = useForm({
    resolver: settingsResolver,
    defaultValues: {
      ticketAssignment: workspace.ticketAssignment ?? 'manual',
      ticketDueHours: getDueHours(workspace),
      firstReplyHours: workspace.firstReplyHours ?? null,
      pausesPendingTickets: Boolean(workspace.pausesPendingTickets),
      sendsSurveys: Boolean(workspace.sendsSurveys),
    },
  });
  const assignmentOptions = getEnumValues('TicketAssignment').map((value) => ({
    value,
    label: t(`settings.assignments.${value}.label`),
    description: t(`settings.assignments.${value}.description`),
  }));

  return (
    <SupportSettingsForm title={t('settings.title')} form={form}>
      <SelectField
        form={form}
        name="ticketAssignment"
        label={t('settings.assignment')}
        options={assignmentOptions}
      />
      <ToggleField
        form={form}
        name="sendsSurveys"
        label={t('settings.sendsSurveys')}
        hint={t('settings.sendsSurveysHint')}
      />
      <Column gap="xs">
        <SectionTitle title={t('settings.dueHours')} />
        <Typography variant="caption" color="textTertiary">
          {t('settings.dueHoursHint')}
        </Typography>
      </Column>
      {PRIORITY_ROWS.map((priorities) => (
        <Row key={priorities[0]} align="flex-start">
          {priorities.map((priority) => (
            <Column key={priority} fill>
              <NumberField
                form={form}
                name={`ticketDueHours.${priority}`}
                label={t(`priorities.${priority}`)}
              />
            </Column>
          ))}
        </Row>
      ))}
      <NumberField form={form} name="firstReplyHours" label={t('settings.firstReplyHours')} />
      <ToggleField
        form={form}
        name="pausesPendingTickets"
        label={t('settings.pause')}
        hint={t('settings.pauseHint')}
      />
    </SupportSettingsForm>
  );
}
