import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Column,
  FilterChip,
  ListGroup,
  RadioGroup,
  Row,
  spacing,
  Typography,
} from '../../../design-system';
import { formatFullDate } from '../../../utils/dates';
import { formatNumberInput } from '../../../utils/numberInput';
import { findFormatQuestion, listColumnIndexesForReview, listFieldOptions } from '../importMapping';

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

function ColumnRow({ draft, column, choice, onChange }) {
  const { t } = useTranslation('dataTransfer');
  const question = findFormatQuestion(draft, column, choice.field);

  return (
    <Column gap="md" style={styles.row}>
      <Row gap="md">
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {column.name}
          </Typography>
          <Typography variant="caption" color="textTertiary" numberOfLines={2}>
            {column.samples.join(' · ') || t('mapping.emptyColumn')}
          </Typography>
        </Column>
        <View style={styles.fieldChip}>
          <FilterChip
            label={column.name}
            options={listFieldOptions(draft)}
            value={choice.field}
            isSelected={choice.field !== null}
            onChange={(field) => onChange({ ...choice, field })}
          />
        </View>
      </Row>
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
            draft={draft}
            column={draft.columns[index]}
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
  fieldChip: { maxWidth: '50%' },
});
