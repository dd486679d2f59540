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
  Typography,
  useDialogs,
} from '../../../design-system';
import { useConditionFields } from './fieldHooks';
import { listActiveChips } from './filterFields';
import { pickFilters } from './listFilters';

const SECTIONS = [undefined, 'leads', 'tags', 'customFields'];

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
 * The content of a filter sheet. It reports each change at once, so dismissing it loses nothing.
 * @param {import('./filterFields').FilterField[]} props.fields
 * @param {(filters: object) => object} props.normalizeFilters Drops the filters that are unused.
 * @param {(changes: object) => void} props.onChange
 */
export function FilterFieldSheet({ fields, initialFilters, normalizeFilters, onChange }) {
  const { t } = useTranslation('lists');
  const [filters, setFilters] = useState(initialFilters);
  const activeChips = listActiveChips(fields, filters);
  const visibleFields = fields.filter(
    (field) => field.chooseChanges || field.getValueLabel(filters),
  );

  function applyChanges(changes = {}) {
    setFilters(normalizeFilters({ ...filters, ...changes }));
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
      <Row>
        <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
          {t('filters.activeCount', { count: activeChips.length })}
        </Typography>
        <Button
          variant="text"
          size="compact"
          label={t('filters.clearAll')}
          disabled={activeChips.length === 0}
          onPress={clearFields}
        />
      </Row>
      {SECTIONS.map(renderSection)}
    </>
  );
}

/** The filter sheet of a list, in which the entity's tags and custom fields follow `ownFields`. */
export function FilterSheet({ entity, ownFields, ...sheetProps }) {
  const conditionFields = useConditionFields(entity);

  return (
    <FilterFieldSheet
      fields={[...ownFields, ...conditionFields]}
      normalizeFilters={(filters) => pickFilters(entity, filters)}
      {...sheetProps}
    />
  );
}
