import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import CloseIcon from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listActiveChips } from '../../../core/lists/filters/filterFields';
import { FilterFieldSheet } from '../../../core/lists/filters/FilterSheet';
import {
  Chip,
  ChipGroup,
  FieldFrame,
  MultiSelectField,
  TagField,
  useDialogs,
} from '../../../design-system';
import { listLeadStatusOptions } from '../../leads/leadPresentation';
import {
  changeAudienceKind,
  ENTITIES_BY_AUDIENCE_KIND,
  getAudienceKind,
  normalizeSegment,
} from '../segments';
import { usePersonTagLookup, useSegmentFields } from '../useSegmentFields';
import { AudienceCount } from './AudienceCount';

function AudienceKindChoice({ value, onChange }) {
  const { t } = useTranslation('campaigns');

  return (
    <FieldFrame label={t('editor.kind')}>
      <ChipGroup role="radiogroup" aria-label={t('editor.kind')}>
        {Object.keys(ENTITIES_BY_AUDIENCE_KIND).map((kind) => (
          <Chip
            key={kind}
            role="radio"
            aria-checked={kind === value}
            label={t(`editor.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function SegmentFilterChips({ segment, onChange }) {
  const { t } = useTranslation('campaigns');
  const { showSheet } = useDialogs();
  const fields = useSegmentFields(segment);

  function openSheet() {
    showSheet(FilterFieldSheet, {
      title: t('filters.title'),
      subtitle: t('filters.subtitle'),
      fields,
      initialFilters: segment,
      normalizeFilters: normalizeSegment,
      doneLabel: t('actions.done'),
      onChange,
    });
  }

  return (
    <ChipGroup>
      <Chip icon={SlidersHorizontal} label={t('filters.title')} onPress={openSheet} />
      {listActiveChips(fields, segment).map(({ field, label }) => (
        <Chip
          key={field.key}
          label={label}
          aria-label={t('actions.remove', { name: label })}
          isSelected
          trailingIcon={CloseIcon}
          onPress={() => onChange(field.getClearingChanges(segment))}
        />
      ))}
    </ChipGroup>
  );
}

export function SegmentInputs({ form }) {
  const { t } = useTranslation('campaigns');
  const [segment, scheduledAt] = useWatch({
    control: form.control,
    name: ['segment', 'scheduledAt'],
  });
  const listTags = usePersonTagLookup();
  const tagSuggestions = useMemo(() => listTags(), [listTags]);
  const kind = getAudienceKind(segment);

  const setSegment = (value) =>
    form.setValue('segment', normalizeSegment(value), { shouldDirty: true });

  return (
    <>
      <AudienceKindChoice
        value={kind}
        onChange={(nextKind) => setSegment(changeAudienceKind(segment, nextKind))}
      />
      {kind !== 'contacts' && (
        <MultiSelectField
          form={form}
          name="segment.statuses"
          label={t('editor.statuses')}
          placeholder={t('editor.anyStatus')}
          options={listLeadStatusOptions()}
        />
      )}
      <TagField
        form={form}
        name="segment.tags"
        label={t('editor.tags')}
        hint={t('editor.tagsHint')}
        suggestions={tagSuggestions}
      />
      <SegmentFilterChips
        segment={normalizeSegment(segment)}
        onChange={(changes) => setSegment({ ...form.getValues('segment'), ...changes })}
      />
      <AudienceCount segment={segment} scheduledAt={scheduledAt} />
    </>
  );
}
