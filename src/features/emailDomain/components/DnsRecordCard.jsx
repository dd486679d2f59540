import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  layoutStyles,
  Pill,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useCopyText,
  useTheme,
} from '../../../design-system';
import { getRelativeName } from '../domainPresentation';

function CopyRow({ label, value, actionLabel }) {
  const { colors } = useTheme();
  const copyText = useCopyText();

  return (
    <Touchable aria-label={actionLabel} onPress={() => copyText(value)} style={styles.copyRow}>
      <Typography variant="caption" color="textTertiary" style={styles.label}>
        {label}
      </Typography>
      <Typography variant="label" numberOfLines={1} style={layoutStyles.fill}>
        {value}
      </Typography>
      <Copy size={18} color={colors.primary} />
    </Touchable>
  );
}

export function DnsRecordCard({ dnsRecord, domain }) {
  const { t } = useTranslation('emailDomain');
  const { purpose, type, value, isFound } = dnsRecord;
  const title = t(`purposes.${purpose}`);

  return (
    <Card gap="sm" style={styles.card}>
      <Row wrap justify="space-between">
        <Row gap="xs" align="baseline">
          <Typography variant="bodyStrong">{title}</Typography>
          <Typography variant="caption" color="textTertiary">
            {type}
          </Typography>
        </Row>
        {isFound ? (
          <Pill icon={Check} tone="success" label={t('record.found')} />
        ) : (
          <Pill icon={Clock} tone="warning" label={t('record.notFound')} />
        )}
      </Row>
      <Column>
        <Divider />
        <CopyRow
          label={t('record.name')}
          value={getRelativeName(dnsRecord, domain)}
          actionLabel={t('record.copyName', { title })}
        />
        <CopyRow
          label={t('record.value')}
          value={value}
          actionLabel={t('record.copyValue', { title })}
        />
        {purpose === 'policy' && (
          <Typography variant="caption" color="textTertiary" style={styles.hint}>
            {t('record.policyHint')}
          </Typography>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  copyRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { minWidth: 40 },
  hint: { paddingBottom: spacing.sm },
});
