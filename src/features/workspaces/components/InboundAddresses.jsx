import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  Column,
  IconButton,
  ListGroup,
  Row,
  spacing,
  Typography,
  useCopyText,
  ValueText,
} from '../../../design-system';

/** @param {{ field: 'supportAddress' | 'captureAddress' }} props */
function AddressRow({ field }) {
  const { t } = useTranslation('workspaces');
  const address = useProfile().workspace[field];
  const copyText = useCopyText();
  const label = t(`addresses.${field}.label`);

  return (
    <Row style={styles.row}>
      <Column fill gap="xxs">
        <Typography variant="bodyStrong">{label}</Typography>
        <ValueText variant="label" color="textSecondary" value={address} />
        <Typography variant="caption" color="textTertiary">
          {t(`addresses.${field}.hint`)}
        </Typography>
      </Column>
      <IconButton
        icon={Copy}
        iconSize={20}
        color="primary"
        label={t('addresses.copy', { label })}
        onPress={() => copyText(address)}
      />
    </Row>
  );
}

export function InboundAddresses() {
  const { t } = useTranslation('workspaces');

  return (
    <ListGroup title={t('addresses.title')}>
      <AddressRow field="supportAddress" />
      <AddressRow field="captureAddress" />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
