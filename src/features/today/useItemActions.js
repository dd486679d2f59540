import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Reply from 'lucide-react-native/icons/reply';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import * as ROUTES from '../../core/routes';
import { canEditParent } from '../../core/timeline/activityPermissions';
import { MESSAGE_KINDS } from '../../core/timeline/activityPresentation';
import { usePhoneInteraction } from '../../core/timeline/usePhoneCall';
import { useDialogs, useFeedback } from '../../design-system';
import { listPhones } from '../../utils/phones';
import { useOpenMeetingNotes } from '../meetings/hooks';
import { useEmailReply } from '../messages/useEmailReply';
import { useTaskActions } from '../tasks/hooks';
import { useNextStep } from '../tasks/useNextStep';
import { useSnooze } from './hooks';
import { listPreferredActionNames } from './itemPresentation';

const EMAIL_PARENT_TYPES = ['lead', 'contact', 'opportunity'];

const ICON_BY_ACTION_NAME = {
  call: Phone,
  message: MessageCircle,
  email: Mail,
  reply: Reply,
  notes: StickyNote,
  plan: CalendarPlus,
  complete: Check,
  snooze: AlarmClock,
  open: ChevronRight,
};

// A handler is false when its action is not available. It resolves to true once the item is handled.

function useContactHandlers({ reason, activity, parentType, parentId }, person, submitButton) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const startInteraction = usePhoneInteraction();
  const openReply = useEmailReply();
  const canEdit = canEditParent(useProfile(), parentType);
  const hasPhone = canEdit && listPhones(person).length > 0;
  const hasEmail = canEdit && Boolean(person.email) && EMAIL_PARENT_TYPES.includes(parentType);
  const isReply = reason === 'reply';
  const task = activity?.kind === 'task' ? activity : undefined;
  const sheetProps = { task, submitButton };

  async function startMessage() {
    const options = MESSAGE_KINDS.map((value) => ({
      value,
      label: t(`activities:kinds.${value}`),
    }));
    const option = await chooseOption({
      title: t('itemActions.message'),
      subtitle: person.name,
      options,
    });
    return Boolean(option) && startInteraction(option.value, person, sheetProps);
  }

  return {
    call: hasPhone && (() => startInteraction('call', person, sheetProps)),
    message: hasPhone && startMessage,
    email:
      hasEmail &&
      !isReply &&
      (() => navigation.navigate(ROUTES.COMPOSE_EMAIL, { parentType, parentId, taskId: task?.id })),
    reply: canEdit && isReply && (() => openReply(activity)),
  };
}

function useWorkHandlers(item, { name, parent }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { planNextStep } = useNextStep();
  const { reason, activity, parentId } = item;
  const { toggleDone } = useTaskActions(activity);
  const openNotes = useOpenMeetingNotes();
  const snoozeItem = useSnooze();

  async function planStep() {
    const isPlanned = await planNextStep(parent.record);
    if (isPlanned) {
      showSuccess(t('tasks:nextStep.saved'));
    }
    return isPlanned;
  }

  return {
    notes: reason === 'notes' && (() => openNotes(activity, name)),
    plan: reason === 'quiet' && planStep,
    complete: ['task', 'meeting'].includes(activity?.kind) && toggleDone,
    snooze: () => snoozeItem(item),
    open:
      Boolean(parent.detailScreen) &&
      (() => navigation.push(parent.detailScreen, { id: parentId })),
  };
}

/**
 * Returns `{ icon, label, onPress }` for each available action of an item, and for the best one.
 * @param {import('./dayPlan').DayItem} item
 * @param {object} person The result of useActivityPerson.
 * @param {object} [options.submitButton] Button props for the sheet that logs a call or a message.
 * @param {() => void} [options.onHandled]
 */
export function useItemActions(item, person, { submitButton, onHandled } = {}) {
  const { t } = useTranslation('today');
  const { showError } = useFeedback();
  const handlersByName = {
    ...useContactHandlers(item, person, submitButton),
    ...useWorkHandlers(item, person),
  };

  async function runHandler(name) {
    if (await handlersByName[name]()) {
      onHandled?.();
    }
  }

  const actionsByName = Object.fromEntries(
    Object.keys(handlersByName)
      .filter((name) => handlersByName[name])
      .map((name) => [
        name,
        {
          icon: ICON_BY_ACTION_NAME[name],
          label: t(`itemActions.${name}`),
          onPress: () => runHandler(name).catch(showError),
        },
      ]),
  );
  const primaryName = listPreferredActionNames(item).find((name) => actionsByName[name]);

  return { actionsByName, primaryAction: actionsByName[primaryName ?? 'snooze'] };
}
