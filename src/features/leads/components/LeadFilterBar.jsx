import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { getEnumValues } from '../../../api/validation';
import { useAssignableMemberOptions } from '../../../core/members/hooks';
import {
  Chip,
  ChipRow,
  Column,
  FilterChip,
  layoutStyles,
  SearchField,
  useDialogs,
} from '../../../design-system';
import { NO_MEMBER } from '../../../lists/filters';
import { useLeadTagLookup } from '../hooks';
import { listLeadSourceOptions, listLeadStatusOptions } from '../leadPresentation';

const MIN_SCORE_CHOICES = [90, 80, 70, 60, 50, 40, 30, 20, 10];

/** Lists the filters that the member can set. `chooseValue` resolves to undefined on dismissal. */
function useFilterPickers() {
  const { t } = useTranslation('leads');
  const { chooseOption, chooseValues } = useDialogs();
  const canReadAll = usePermission('leads.readAll');
  const canAssign = usePermission('leads.assign');
  const memberOptions = useAssignableMemberOptions('leads');
  const listTags = useLeadTagLookup();

  function buildSinglePicker(name, listOptions) {
    const title = t(`filters.${name}`);
    const chooseValue = async () => (await chooseOption({ title, options: listOptions() }))?.value;
    return { name, title, chooseValue };
  }

  function buildMultiplePicker(name, listOptions) {
    const title = t(`filters.${name}`);
    const chooseValue = () => chooseValues({ title, options: listOptions(), selectedValues: [] });
    return { name, title, chooseValue };
  }

  const listOwnerOptions = () =>
    canAssign ? [{ value: NO_MEMBER, label: t('unassigned') }, ...memberOptions] : memberOptions;
  const listScoreOptions = () =>
    MIN_SCORE_CHOICES.map((score) => ({
      value: score,
      label: t('filters.minScoreOption', { score }),
    }));

  return [
    buildMultiplePicker('status', listLeadStatusOptions),
    buildMultiplePicker('source', listLeadSourceOptions),
    canReadAll && buildSinglePicker('ownerId', listOwnerOptions),
    buildSinglePicker('minScore', listScoreOptions),
    buildSinglePicker('tag', () => listTags().map((tag) => ({ value: tag, label: tag }))),
  ].filter(Boolean);
}

function FilterChips({ sort, removableFilters, updateFilters }) {
  const { t } = useTranslation('leads');
  const usedNames = removableFilters.map(({ name }) => name);
  const unusedPickers = useFilterPickers().filter(({ name }) => !usedNames.includes(name));
  const sortOptions = getEnumValues('LeadFilters.sort').map((value) => ({
    value,
    label: t(`sorts.${value}`),
  }));

  return (
    <ChipRow scrollResetKey={removableFilters.length}>
      <FilterChip
        label={t('filters.sort')}
        icon={ArrowDownWideNarrow}
        trailingIcon={null}
        options={sortOptions}
        value={sort}
        onChange={(value) => updateFilters({ sort: value })}
      />
      {removableFilters.map(({ name, label }) => (
        <Chip
          key={name}
          label={label}
          aria-label={t('actions.remove', { name: label })}
          isSelected
          trailingIcon={CloseIcon}
          onPress={() => updateFilters({ [name]: undefined })}
        />
      ))}
      {unusedPickers.map(({ name, title, chooseValue }) => (
        <Chip
          key={name}
          label={title}
          trailingIcon={ChevronDown}
          onPress={async () => updateFilters({ [name]: await chooseValue() })}
        />
      ))}
    </ChipRow>
  );
}

/** Search, the sort order, a removable chip for each active filter, then the unused filters. */
export function LeadFilterBar({ filterState: { filters, activeFilters, updateFilters } }) {
  const { t } = useTranslation('leads');

  return (
    <Column gap="xs">
      <View style={layoutStyles.screenPadding}>
        <SearchField
          placeholder={t('searchPlaceholder')}
          value={filters.q ?? ''}
          onChangeText={(text) => updateFilters({ q: text })}
        />
      </View>
      <FilterChips
        sort={filters.sort}
        removableFilters={activeFilters.filter(({ name }) => name !== 'q')}
        updateFilters={updateFilters}
      />
    </Column>
  );
}
