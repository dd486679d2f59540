import Plus from 'lucide-react-native/icons/plus';
import CloseIcon from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { getContractSchema, requiredEmailRule } from '../../../api/validation';
import { Chip, ChipGroup, FieldFrame, useDialogs } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';

const MAX_GUEST_COUNT = getContractSchema('MeetingGuests').maxItems;

/** Edits the form's `guests`. It offers `person`, that person's colleagues, and teammates. */
export function GuestsField({ form, person }) {
  const { t } = useTranslation('meetings');
  const { member } = useProfile();
  const { getRecordView } = useWorkspaceSync();
  const { chooseOption, promptText } = useDialogs();
  const { field } = useController({ control: form.control, name: 'guests' });
  const guests = field.value;
  const isGuest = ({ email }) =>
    guests.some((guest) => guest.email.toLowerCase() === email.toLowerCase());

  function listOptions() {
    const colleagues = getRecordView('contacts').records.filter(
      ({ companyId }) => companyId && companyId === person.companyId,
    );
    const teammates = getRecordView('members')
      .records.filter(({ id, active }) => active && id !== member.id)
      .map(({ displayName, email }) => ({ name: displayName, email }));
    const optionsByEmail = new Map(
      [person, ...colleagues, ...teammates]
        .filter((candidate) => candidate.email && !isGuest(candidate))
        .map(({ name, email }) => [email, { value: email, label: name, detail: email }]),
    );
    return [...optionsByEmail.values(), { value: null, label: t('guests.other') }];
  }

  async function chooseGuest() {
    const option = await chooseOption({ title: t('guests.add'), options: listOptions() });
    if (option?.value !== null) {
      return option && { name: option.label, email: option.value };
    }

    const email = await promptText({
      title: t('guests.add'),
      label: t('guests.email'),
      kind: 'email',
      rule: requiredEmailRule,
      confirmLabel: t('actions.add'),
    });
    return email && { email };
  }

  async function addGuest() {
    const guest = await chooseGuest();
    if (guest && !isGuest(guest)) {
      field.onChange([...guests, guest]);
    }
  }

  return (
    <FieldFrame label={t('guests.title')}>
      <ChipGroup>
        {guests.map(({ name, email }) => (
          <Chip
            key={email}
            isSelected
            trailingIcon={CloseIcon}
            label={name || email}
            aria-label={t('actions.remove', { name: name || email })}
            onPress={() => field.onChange(guests.filter((guest) => guest.email !== email))}
          />
        ))}
        {guests.length < MAX_GUEST_COUNT && (
          <Chip icon={Plus} label={t('guests.add')} onPress={addGuest} />
        )}
      </ChipGroup>
    </FieldFrame>
  );
}
