import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipGroup, Column, FieldFrame, Typography } from '../../../design-system';
import {
  getActionLabel,
  getEntityLabel,
  getEventLabel,
  groupEventTypes,
} from '../webhookPresentation';

export function EventTypesField({ form }) {
  const { t } = useTranslation('developers');
  const { field, fieldState } = useController({ control: form.control, name: 'eventTypes' });

  function renderChip(eventType) {
    const isSelected = field.value.includes(eventType);
    const otherTypes = field.value.filter((selectedType) => selectedType !== eventType);

    return (
      <Chip
        key={eventType}
        role="checkbox"
        aria-label={getEventLabel(eventType)}
        aria-checked={isSelected}
        label={getActionLabel(eventType)}
        icon={isSelected ? Check : undefined}
        isSelected={isSelected}
        onPress={() => field.onChange(isSelected ? otherTypes : [...otherTypes, eventType])}
      />
    );
  }

  // The card is taller than a screen, so its error is above it.
  return (
    <Column gap="sm">
      <FieldFrame label={t('webhooks.form.eventsLabel')} errorMessage={fieldState.error?.message} />
      <Card>
        {groupEventTypes().map(([entity, eventTypes]) => (
          <Column key={entity} gap="xs">
            <Typography variant="bodyStrong">{getEntityLabel(entity)}</Typography>
            <ChipGroup>{eventTypes.map(renderChip)}</ChipGroup>
          </Column>
        ))}
      </Card>
    </Column>
  );
}
