import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Pill, Row, SyncMarker, Typography } from '../../../design-system';
import { getLeadName, LEAD_SOURCE_ICONS, LEAD_STATUS_TONES } from '../leadPresentation';

export const LeadRow = memo(function LeadRow({ lead, onOpen }) {
  const { t } = useTranslation('leads');
  const name = getLeadName(lead);

  return (
    <Card onPress={() => onOpen(lead)}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <Typography variant="bodyStrong" numberOfLines={1}>
            {name}
          </Typography>
          <Typography variant="caption" color="textTertiary" numberOfLines={1}>
            {lead.company}
          </Typography>
        </Column>
      </Row>
      <Row>
        <Row fill gap="xs">
          <Pill tone={LEAD_STATUS_TONES[lead.status]} label={t(`statuses.${lead.status}`)} />
          <Pill icon={LEAD_SOURCE_ICONS[lead.source]} label={t(`sources.${lead.source}`)} />
        </Row>
        <SyncMarker record={lead} />
      </Row>
    </Card>
  );
});
