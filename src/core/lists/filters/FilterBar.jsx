import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  Column,
  FilterChip,
  layoutStyles,
  SearchField,
  useDialogs,
} from '../../../design-system';
import { FilterSheet } from './FilterSheet';

// `controls` is the result of useListControls.

export function ListSearchField({ controls: { declaration, filters, updateFilters }, ...props }) {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.screenPadding}>
      <SearchField
        placeholder={t(`${declaration.entity}:searchPlaceholder`)}
        value={filters.q ?? ''}
        onChangeText={(text) => updateFilters({ q: text })}
        {...props}
      />
    </View>
  );
}

/** The filter sheet's chip, `children`, a removable chip for each active filter, then shortcuts. */
export function FilterChips({ controls, children }) {
  const { t } = useTranslation('lists');
  const dialogs = useDialogs();
  const { declaration, filters, fields, activeChips, updateFilters } = controls;
  const shortcuts = fields
    .filter((field) => !activeChips.some((chip) => chip.field === field))
    .flatMap((field) => (field.shortcuts ?? []).map((shortcut) => ({ field, ...shortcut })));

  function openSheet() {
    dialogs.showSheet(FilterSheet, {
      title: t('filters.title'),
      doneLabel: t('filters.showResults'),
      entity: declaration.entity,
      ownFields: controls.ownFields,
      initialFilters: filters,
      onChange: updateFilters,
    });
  }

  return (
    <ChipRow scrollResetKey={activeChips.length}>
      <Chip
        icon={SlidersHorizontal}
        label={t('filters.title')}
        aria-label={t('filters.open')}
        onPress={openSheet}
      />
      {children}
      {activeChips.map(({ field, label }) => (
        <Chip
          key={field.key}
          label={label}
          aria-label={t('actions.remove', { name: label })}
          isSelected
          trailingIcon={CloseIcon}
          onPress={() => updateFilters(field.getClearingChanges(filters))}
        />
      ))}
      {shortcuts.map(({ field, label, changes }) => (
        <Chip
          key={label}
          label={label}
          trailingIcon={changes ? undefined : ChevronDown}
          onPress={async () =>
            updateFilters(changes ?? (await field.chooseChanges(dialogs, filters)))
          }
        />
      ))}
    </ChipRow>
  );
}

/** Search, the sort order and the filters of a list without tabs. */
export function FilterBar({ controls }) {
  const { t } = useTranslation('lists');
  const { declaration, filters, updateFilters } = controls;

  return (
    <Column gap="xs">
      <ListSearchField controls={controls} />
      <FilterChips controls={controls}>
        <FilterChip
          label={t('filters.sort')}
          icon={ArrowDownWideNarrow}
          trailingIcon={null}
          isSelected={false}
          options={declaration.sorts.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
          value={filters.sort}
          onChange={(sort) => updateFilters({ sort })}
        />
      </FilterChips>
    </Column>
  );
}
