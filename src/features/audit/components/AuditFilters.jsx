import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CloseIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useAllMemberOptions } from '../../../core/members/hooks';
import { RecordPicker } from '../../../core/search/RecordPicker';
import { Chip, ChipRow, FilterChip, useDialogs } from '../../../design-system';
import { OPS_BY_ACTION_GROUP } from '../auditPresentation';

/** Opens a picker while it has no `selectedLabel`, and otherwise clears its filter. */
function PickerChip({ label, selectedLabel, onPick, onClear }) {
  const { t } = useTranslation();

  if (!selectedLabel) {
    return <Chip label={label} trailingIcon={ChevronDown} onPress={onPick} />;
  }
  return (
    <Chip
      label={selectedLabel}
      aria-label={t('actions.remove', { name: selectedLabel })}
      isSelected
      trailingIcon={CloseIcon}
      onPress={onClear}
    />
  );
}

/** @param {{ record?: string, date?: string }} props.labels Those of the selected values. */
export function AuditFilters({ filters, labels, onChange }) {
  const { t } = useTranslation('audit');
  const { showSheet } = useDialogs();
  const memberOptions = useAllMemberOptions();
  const actionOptions = Object.keys(OPS_BY_ACTION_GROUP).map((value) => ({
    value,
    label: t(`actionGroups.${value}`),
  }));

  async function pickRecord() {
    const choice = await showSheet(RecordPicker, { title: t('filters.record') });
    onChange({ recordId: choice?.parentId });
  }

  return (
    <ChipRow scrollResetKey={labels.date}>
      {Boolean(labels.date) && (
        <PickerChip selectedLabel={labels.date} onClear={() => onChange({ lastDate: undefined })} />
      )}
      <PickerChip
        label={t('filters.record')}
        selectedLabel={labels.record}
        onPick={pickRecord}
        onClear={() => onChange({ recordId: undefined })}
      />
      <FilterChip
        label={t('filters.member')}
        anyLabel={t('filters.anyMember')}
        options={memberOptions}
        value={filters.memberId}
        onChange={(memberId) => onChange({ memberId })}
      />
      <FilterChip
        label={t('filters.action')}
        anyLabel={t('filters.anyAction')}
        options={actionOptions}
        value={filters.actionGroup}
        onChange={(actionGroup) => onChange({ actionGroup })}
      />
    </ChipRow>
  );
}
