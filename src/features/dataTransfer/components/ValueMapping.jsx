import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Notice,
  radii,
  ShimmerBlock,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useImportValues } from '../importQueries';
import { ChoiceLine } from './ChoiceLine';

const INITIAL_VALUE_COUNT = 4;

function ValueLines({ form, field, options, values }) {
  const { t } = useTranslation('dataTransfer');
  const { colors } = useTheme();
  const valueMappings = useWatch({ control: form.control, name: 'valueMappings' });
  const [isExpanded, setIsExpanded] = useState(values.length <= INITIAL_VALUE_COUNT + 1);

  const chipOptions = [
    { value: null, label: t('values.unmatched') },
    ...options.map(({ value, label }) => ({
      value,
      label: label ?? t(`values.names.${value}`, { context: field }),
    })),
  ];
  // The texts without a suggestion need the user most.
  const sortedValues = [
    ...values.filter(({ value }) => value === null),
    ...values.filter(({ value }) => value !== null),
  ];
  const visibleValues = isExpanded ? sortedValues : sortedValues.slice(0, INITIAL_VALUE_COUNT);

  function findMapping(text) {
    return valueMappings.find((mapping) => mapping.field === field && mapping.text === text);
  }

  function changeValue(text, value) {
    const otherMappings = valueMappings.filter((mapping) => mapping !== findMapping(text));
    form.setValue('valueMappings', [...otherMappings, { field, text, value }], {
      shouldDirty: true,
    });
  }

  return (
    <Column style={[styles.panel, { backgroundColor: colors.background }]}>
      {visibleValues.map((suggestion) => {
        const { text, value } = findMapping(suggestion.text) ?? suggestion;
        return (
          <ChoiceLine
            key={text}
            label={text}
            options={chipOptions}
            value={value}
            onChange={(newValue) => changeValue(text, newValue)}
          >
            <Typography variant="label" color="textSecondary" numberOfLines={2}>
              {text}
            </Typography>
          </ChoiceLine>
        );
      })}
      {!isExpanded && (
        <Button
          variant="text"
          size="compact"
          label={t('values.showAll', { valueCount: values.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

/** Edits the form's `valueMappings`: the option of `field` that each text of a column stands for. */
export function ValueMapping({ form, draft, columnIndex, field }) {
  const { t } = useTranslation('dataTransfer');
  const { data, error, refresh } = useImportValues(draft.id, { columnIndex, field });

  if (data) {
    return data.values.length > 0 && <ValueLines form={form} field={field} {...data} />;
  }
  return error ? (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={{ label: t('actions.tryAgain'), onPress: refresh }}
    />
  ) : (
    <ShimmerBlock width={220} />
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
