import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Column } from '../components/Stack';
import { Typography } from '../components/Typography';

export function Confirmation({
  message,
  notice,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  closeSheet,
}) {
  const { t } = useTranslation();

  return (
    <Column gap="lg">
      {Boolean(message) && <Typography color="textSecondary">{message}</Typography>}
      {notice}
      <Column gap="sm">
        <Button label={confirmLabel} tone={tone} onPress={() => closeSheet(true)} />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="tonal"
          tone="neutral"
          onPress={() => closeSheet(false)}
        />
      </Column>
    </Column>
  );
}
