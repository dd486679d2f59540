import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getContractSchema } from '../../api/validation';
import { Button, IconButton, spacing, TextField, useDialogs } from '../../design-system';

const LIST_FIELD_BY_KIND = { email: 'otherEmails', phone: 'otherPhones' };

/**
 * Edits a person's main email address or phone number, and the others of that kind.
 * @param {object} props `children` appear under the main field.
 * @param {'email' | 'phone'} props.kind
 */
export function AddressListField({ form, kind, nextField, children }) {
  const { t } = useTranslation();
  const { showActions } = useDialogs();
  const { control } = form;
  const listField = LIST_FIELD_BY_KIND[kind];
  const rows = useFieldArray({ control, name: listField });
  const hasMainValue = useWatch({ control, name: kind, compute: Boolean });

  const rowNames = rows.fields.map((_row, index) => `${listField}.${index}.value`);
  const { maxItems } = getContractSchema(`ContactFields.${listField}`);
  const getRowLabel = (index) => t(`person.${kind}.numbered`, { number: index + 2 });

  function swapWithMainValue(rowName) {
    const [mainValue, rowValue] = form.getValues([kind, rowName]);
    form.setValue(kind, rowValue, { shouldDirty: true, shouldValidate: true });
    form.setValue(rowName, mainValue, { shouldDirty: true, shouldValidate: true });
  }

  function showRowActions(index) {
    return showActions({
      title: form.getValues(rowNames[index]) || getRowLabel(index),
      actions: [
        {
          icon: ArrowUp,
          label: t(`person.${kind}.makeMain`),
          description: t(`person.${kind}.mainHint`),
          onPress: () => swapWithMainValue(rowNames[index]),
        },
        {
          icon: Trash,
          tone: 'danger',
          label: t('person.remove'),
          onPress: () => rows.remove(index),
        },
      ],
    });
  }

  return (
    <>
      <TextField
        form={form}
        name={kind}
        kind={kind}
        label={t(`person.${kind}.label`)}
        nextField={rowNames[0] ?? nextField}
      />
      {children}
      {rows.fields.map((row, index) => (
        <TextField
          key={row.id}
          form={form}
          name={rowNames[index]}
          kind={kind}
          label={getRowLabel(index)}
          nextField={rowNames[index + 1] ?? nextField}
          trailing={
            <IconButton
              icon={Ellipsis}
              iconSize={18}
              color="textTertiary"
              label={t('person.rowActions', { label: getRowLabel(index) })}
              onPress={() => showRowActions(index)}
              style={styles.rowButton}
            />
          }
        />
      ))}
      {hasMainValue && rows.fields.length < maxItems && (
        <Button
          variant="text"
          size="compact"
          icon={Plus}
          label={t(`person.${kind}.add`)}
          onPress={() => rows.append({ value: '' })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rowButton: { marginRight: -spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.md, marginLeft: -spacing.md },
});
