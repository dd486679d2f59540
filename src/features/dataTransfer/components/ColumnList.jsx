import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, ListGroup, RadioGroup, spacing, Typography } from '../../../design-system';
import { formatFullDate } from '../../../utils/dates';
import { formatNumberInput } from '../../../utils/numberInput';
import {
  findField,
  findFormatQuestion,
  listColumnIndexesForReview,
  listFieldOptions,
  listNewFieldOptions,
} from '../importMapping';
import { ChoiceLine } from './ChoiceLine';
import { ValueMapping } from './ValueMapping';

// The rows are not virtualized, and another CRM's export can have hundreds of columns.
const PAGE_SIZE = 20;

function FormatQuestion({ question: { type, text, readings }, ...radioGroupProps }) {
  const { t } = useTranslation('dataTransfer');
  const options = Object.entries(readings).map(([value, reading]) => ({
    value,
    // Digit grouping would make a number as ambiguous as the cell.
    label: type === 'date' ? formatFullDate(reading) : formatNumberInput(reading),
    description: t(`questions.answers.${value}`),
  }));

  return (
    <RadioGroup label={t(`questions.${type}`, { text })} options={options} {...radioGroupProps} />
  );
}

function ColumnRow({ form, draft, columnIndex, choice, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const column = draft.columns[columnIndex];
  const question = findFormatQuestion(draft, column, choice.field);
  const target = findField(draft, choice.field);
  const changeField = (field) => onChange({ ...choice, field });

  return (
    <Column gap="sm" style={styles.row}>
      <ChoiceLine
        label={column.name}
        options={listFieldOptions(draft, column, choice.field)}
        value={choice.field}
        onChange={changeField}
      >
        <Typography variant="bodyStrong" numberOfLines={2}>
          {column.name}
        </Typography>
        <Typography variant="caption" color="textTertiary" numberOfLines={2}>
          {column.samples.join(' · ') || t('mapping.emptyColumn')}
        </Typography>
      </ChoiceLine>
      {target?.isNew && (
        <ChoiceLine
          label={t('mapping.newFieldType')}
          options={listNewFieldOptions()}
          value={choice.field}
          onChange={changeField}
        >
          <Typography variant="label" color="textSecondary">
            {t('mapping.newFieldType')}
          </Typography>
        </ChoiceLine>
      )}
      {target?.hasOptions && (
        <ValueMapping
          key={choice.field}
          form={form}
          draft={draft}
          columnIndex={columnIndex}
          field={choice.field}
        />
      )}
      {question && (
        <FormatQuestion
          question={question}
          value={choice.answers[question.type]}
          onChange={(answer) => onChange({ ...choice, answers: { [question.type]: answer } })}
        />
      )}
    </Column>
  );
}

/** Edits the form's `choices`: each column's field, shown beside its sample values. */
export function ColumnList({ form, draft }) {
  const { t } = useTranslation('dataTransfer');
  const { field } = useController({ control: form.control, name: 'choices' });
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const choices = field.value;
  const mappedCount = choices.filter((choice) => choice.field).length;

  function replaceChoice(columnIndex, newChoice) {
    form.clearErrors('root');
    field.onChange(choices.map((choice, index) => (index === columnIndex ? newChoice : choice)));
  }

  return (
    <ListGroup title={t('mapping.summary', { mappedCount, count: choices.length })}>
      {listColumnIndexesForReview(draft)
        .slice(0, visibleCount)
        .map((index) => (
          <ColumnRow
            key={index}
            form={form}
            draft={draft}
            columnIndex={index}
            choice={choices[index]}
            onChange={(choice) => replaceChoice(index, choice)}
          />
        ))}
      {choices.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
