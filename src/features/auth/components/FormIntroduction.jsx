import { Column, IconTile, Typography } from '../../../design-system';

/** The heading of a short form whose screen has no title. */
export function FormIntroduction({ icon, tone, title, message }) {
  return (
    <Column gap="md">
      {icon && <IconTile icon={icon} tone={tone} size={48} />}
      <Column gap="xs">
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography color="textSecondary">{message}</Typography>
      </Column>
    </Column>
  );
}
