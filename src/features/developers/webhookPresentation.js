import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { getEnumValues } from '../../api/validation';

const APPEARANCE_BY_DELIVERY_STATE = {
  queued: { icon: Clock, tone: 'neutral' },
  pending: { icon: RotateCw, tone: 'warning' },
  delivered: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
};

function parseEventType(eventType) {
  const [entity, action] = eventType.split('.');
  return { entity, action };
}

/** Returns `[entity, eventTypes]` for each entity of `eventTypes`, in the contract's order. */
export function groupEventTypes(eventTypes = getEnumValues('WebhookEventType')) {
  const eventTypesByEntity = {};
  for (const eventType of getEnumValues('WebhookEventType')) {
    if (eventTypes.includes(eventType)) {
      const { entity } = parseEventType(eventType);
      eventTypesByEntity[entity] = [...(eventTypesByEntity[entity] ?? []), eventType];
    }
  }
  return Object.entries(eventTypesByEntity);
}

export function getEntityLabel(entity) {
  return t(`developers:entities.${entity}.other`);
}

export function getActionLabel(eventType) {
  return t(`developers:eventActions.${parseEventType(eventType).action}`);
}

/** "Lead created". */
export function getEventLabel(eventType) {
  const { entity, action } = parseEventType(eventType);
  const noun = t([`developers:entities.${entity}.one`, 'developers:entities.unknown.one']);
  return t(`developers:events.${action}`, { noun });
}

export function getEndpointHost({ url }) {
  return url.split('/')[2];
}

/** Returns the Pill props for the endpoint's state. */
export function getEndpointState({ enabled, failingSince }) {
  if (!enabled) {
    return { tone: 'neutral', label: t('developers:webhooks.states.paused') };
  }
  return failingSince
    ? { tone: 'danger', label: t('developers:webhooks.states.failing') }
    : { tone: 'success', label: t('developers:webhooks.states.active') };
}

/** Returns the Pill props for the delivery's state. */
export function getDeliveryState({ status, attemptCount }) {
  const state = status === 'pending' && attemptCount === 0 ? 'queued' : status;
  return {
    ...APPEARANCE_BY_DELIVERY_STATE[state],
    label: t(`developers:deliveries.states.${state}`),
  };
}

/** Undefined unless the last attempt failed. */
export function describeFailure({ failureReason, responseStatus }) {
  return failureReason
    ? t(`developers:deliveries.failures.${failureReason}`, { responseStatus })
    : undefined;
}
