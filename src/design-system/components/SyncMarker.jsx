import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../themes';
import { Row } from './Stack';
import { Typography } from './Typography';

const APPEARANCE_BY_STATUS = {
  pending: { icon: CloudUpload, color: 'textTertiary' },
  rejected: { icon: CircleAlert, color: 'danger' },
};

/** Marks a record that has an unsent edit; renders nothing for any other. */
export function SyncMarker({ record: { syncStatus } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!syncStatus) {
    return null;
  }

  const { icon: Icon, color } = APPEARANCE_BY_STATUS[syncStatus];
  return (
    <Row gap="xs">
      <Icon size={14} color={colors[color]} />
      <Typography variant="caption" color={color}>
        {t(`states.${syncStatus}`)}
      </Typography>
    </Row>
  );
}
