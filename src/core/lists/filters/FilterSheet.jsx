import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  layoutStyles,
  ListGroup,
  ListItem,
  Row,
  useDialogs,
} from '../../../design-system';
import { useConditionFields } from './fieldHooks';
import { listActiveChips } from './filterFields';
import { pickFilters } from './listFilters';

const SECTIONS = [undefined, 'tags', 'customFields'];

function FilterRow({ field, filters, onChange }) {
  const { t } = useTranslation('lists');
  const dialogs = useDialogs();
  const { label, chooseChanges } = field;
  const valueLabel = field.getValueLabel(filters);

  return (
    <ListItem
      title={label}
      titleColor={valueLabel ? 'primary' : undefined}
      description={valueLabel}
      onPress={chooseChanges && (async () => onChange(await chooseChanges(dialogs, filters)))}
      control={
        Boolean(valueLabel) && (
          <IconButton
            icon={CloseIcon}
            iconSize={18}
            color="textTertiary"
            label={t('filters.clearField', { name: label })}
            onPress={() => onChange(field.getClearingChanges(filters))}
          />
        )
      }
    />
  );
}

/**
 * The content of the filter sheet. It reports each change at once, so dismissing it loses nothing.
 * @param {import('./filterFields').FilterField[]} props.ownFields Tags and custom fields follow.
 * @param {(changes: object) => void} props.onChange
 */
export function FilterSheet({ entity, ownFields, initialFilters, onChange, closeSheet }) {
  const { t } = useTranslation('lists');
  const [filters, setFilters] = useState(initialFilters);
  const fields = [...ownFields, ...useConditionFields(entity)];
  const activeChips = listActiveChips(fields, filters);
  const visibleFields = fields.filter(
    (field) => field.chooseChanges || field.getValueLabel(filters),
  );

  function applyChanges(changes = {}) {
    setFilters(pickFilters(entity, { ...filters, ...changes }));
    onChange(changes);
  }

  function clearFields() {
    const changeSets = activeChips.map(({ field }) => field.getClearingChanges(filters));
    applyChanges(Object.assign({}, ...changeSets, { conditions: [] }));
  }

  function renderSection(section) {
    const rows = visibleFields
      .filter((field) => field.section === section)
      .map((field) => (
        <FilterRow key={field.key} field={field} filters={filters} onChange={applyChanges} />
      ));

    return (
      rows.length > 0 && (
        <ListGroup key={String(section)} title={section && t(`sections.${section}`)}>
          {rows}
        </ListGroup>
      )
    );
  }

  return (
    <>
      {SECTIONS.map(renderSection)}
      <Row align="stretch">
        <Button
          variant="tonal"
          tone="neutral"
          label={t('filters.clearAll')}
          disabled={activeChips.length === 0}
          onPress={clearFields}
        />
        <Button
          label={t('filters.showResults')}
          onPress={() => closeSheet()}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}
