import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { toTextOptions } from '../../../core/lists/filters/customFieldRules';
import { Button, ListGroup, ListItem, useDialogs } from '../../../design-system';

/** Sheet content that resolves to `{ from, to }` for each option that is gone. */
export function OptionRenames({ customFieldId, options, suggestedRenames, closeSheet }) {
  const { t } = useTranslation('customFields');
  const { chooseOption } = useDialogs();
  const [renames, setRenames] = useState(suggestedRenames);

  async function chooseReplacement({ from, to }) {
    const option = await chooseOption({
      title: t('renames.choiceTitle', { option: from }),
      options: [...toTextOptions(options), { value: null, label: t('renames.noReplacement') }],
      selectedValue: to,
    });
    if (option) {
      setRenames(
        renames.map((other) => (other.from === from ? { from, to: option.value } : other)),
      );
    }
  }

  return (
    <>
      <ListGroup>
        {renames.map(({ from, to }) => (
          <ListItem
            key={from}
            title={from}
            description={to ? t('renames.renamed', { option: to }) : t('renames.removed')}
            onPress={() => chooseReplacement({ from, to })}
          />
        ))}
      </ListGroup>
      <DependentsNotice ids={[customFieldId]} staysAvailable />
      <Button label={t('renames.confirm')} onPress={() => closeSheet(renames)} />
      <Button
        variant="tonal"
        tone="neutral"
        label={t('actions.cancel')}
        onPress={() => closeSheet()}
      />
    </>
  );
}
