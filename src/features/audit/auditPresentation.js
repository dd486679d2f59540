import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import { formatDate, formatDateTime, formatFullDate, toDate } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';
import { findTranslation } from '../pendingChanges/changeValues';

export const OPS_BY_ACTION_GROUP = {
  changes: ['create', 'update'],
  deletions: ['delete', 'restore', 'undo', 'erase'],
  exports: ['export'],
  signIns: ['sign_in', 'sign_in_failed'],
  security: [
    'password_changed',
    'password_reset',
    'email_changed',
    'device_signed_out',
    'two_step_enabled',
    'two_step_disabled',
    'two_step_reset',
    'recovery_code_used',
    'recovery_codes_replaced',
  ],
};

const APPEARANCE_BY_OP = {
  create: { icon: Plus, tone: 'success' },
  update: { icon: Pencil, tone: 'primary' },
  delete: { icon: Trash, tone: 'danger' },
  restore: { icon: RotateCcw, tone: 'success' },
  undo: { icon: RotateCcw, tone: 'warning' },
  erase: { icon: Eraser, tone: 'danger' },
  export: { icon: Download, tone: 'warning' },
  sign_in: { icon: LogIn, tone: 'info' },
  sign_in_failed: { icon: ShieldAlert, tone: 'danger' },
};

const SECURITY_APPEARANCE = { icon: KeyRound, tone: 'neutral' };

/** The server maintains these, and no screen shows them. */
const INTERNAL_FIELDS = [
  'attachmentIds',
  'nonDuplicateIds',
  'otherLeadIds',
  'parentOwnerId',
  'parentType',
  'sort',
  'sourceRef',
];

const FORMAT_FUNCTION_BY_VALUE_TYPE = {
  amount: formatExactMoney,
  date: formatDate,
  'date-time': formatDateTime,
};

const MIN_REPORTED_DELAY_MS = 5 * millisecondsInMinute;

export function describeActor({ type, cause, name }) {
  const kind = cause ?? type;
  if (name) {
    return t(`audit:actors.${kind}`, { name, defaultValue: '{{name}}' });
  }
  return t([`audit:unnamedActors.${kind}`, 'audit:unnamedActors.other']);
}

function getTypeLabel({ entity, op, recordKind }, recordType) {
  const keys = [
    op === 'export' && `audit:exports.${entity}`,
    entity === 'activities' && `activities:kinds.${recordKind}`,
    `audit:types.${entity}`,
    recordType?.labelKey,
    'audit:types.other',
  ];
  return t(keys.filter(Boolean));
}

/** The server's text is replaced where the phone's locale decides the form. */
function describeChange(change, { recordType, currency }) {
  const { field, valueType, oldValue, newValue } = change;
  const formatValue = FORMAT_FUNCTION_BY_VALUE_TYPE[valueType];
  const getText = (value, text) => (formatValue && value ? formatValue(value, currency) : text);
  const labelKeys = [recordType?.fieldsKey, 'audit:fields']
    .filter(Boolean)
    .map((key) => `${key}.${field}`);

  return {
    field,
    label: findTranslation(labelKeys) ?? change.label,
    oldText: getText(oldValue, change.oldText),
    newText: getText(newValue, change.newText),
  };
}

/**
 * Describes an event in the user's words.
 * @param {import('../../api/schema').components['schemas']['AuditEvent']} event
 * @param {{ recordType?: object, currency: string }} lookups
 */
export function describeEvent(event, lookups) {
  const { op, at, editedAt, recordTitle, parentTitle } = event;
  const type = getTypeLabel(event, lookups.recordType);
  const actor = describeActor(event.actor);

  return {
    ...(APPEARANCE_BY_OP[op] ?? SECURITY_APPEARANCE),
    title: [parentTitle, recordTitle].filter(Boolean).join(': ') || type,
    summary: t([`audit:ops.${op}`, 'audit:ops.update'], { type, actor }),
    isUpdate: op === 'update',
    isSyncedLater: Date.parse(at) - Date.parse(editedAt) >= MIN_REPORTED_DELAY_MS,
    changes: event.changes
      .filter(
        ({ field, oldText, newText }) => (oldText || newText) && !INTERNAL_FIELDS.includes(field),
      )
      .map((change) => describeChange(change, lookups)),
  };
}

export function formatDayHeading(instant) {
  const dayCount = differenceInCalendarDays(new Date(), toDate(instant));
  return [t('audit:today'), t('audit:yesterday')][dayCount] ?? formatFullDate(instant);
}
