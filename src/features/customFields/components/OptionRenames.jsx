import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { Button, ListGroup, ListItem, useDialogs } from '../../../design-system';

/** Sheet content that resolves to `{ from, to }` for each option that is gone. */
export function OptionRenames({ customField, options, initialChanges, closeSheet }) {
  const { t } = useTranslation('customFields');
  const { chooseOption } = useDialogs();
  const [changes, setChanges] = useState(initialChanges);
  const undecidedChange = changes.find(({ to }) => to === undefined);

  async function chooseReplacement({ from, to }) {
    const isAdded = (name) => !customField.options.includes(name);
    const toRenameOption = (name) => ({
      value: name,
      label: t(isAdded(name) ? 'renames.rename' : 'renames.merge', { option: name }),
    });
    const option = await chooseOption({
      title: t('renames.choiceTitle', { option: from }),
      options: [
        ...options.filter(isAdded).map(toRenameOption),
        { value: null, label: t('renames.remove') },
        ...options.filter((name) => !isAdded(name)).map(toRenameOption),
      ],
      selectedValue: to,
    });
    if (option) {
      setChanges(
        changes.map((other) => (other.from === from ? { from, to: option.value } : other)),
      );
    }
  }

  function describeChange({ to }) {
    if (to === undefined) {
      return t('renames.undecided');
    }
    return to ? t('renames.renamed', { option: to }) : t('renames.removed');
  }

  return (
    <>
      <ListGroup>
        {changes.map((change) => (
          <ListItem
            key={change.from}
            title={change.from}
            description={describeChange(change)}
            onPress={() => chooseReplacement(change)}
          />
        ))}
      </ListGroup>
      <DependentsNotice ids={[customField.id]} staysAvailable />
      {undecidedChange ? (
        <Button label={t('renames.decide')} onPress={() => chooseReplacement(undecidedChange)} />
      ) : (
        <Button label={t('renames.confirm')} onPress={() => closeSheet(changes)} />
      )}
      <Button
        variant="tonal"
        tone="neutral"
        label={t('actions.cancel')}
        onPress={() => closeSheet()}
      />
    </>
  );
}
