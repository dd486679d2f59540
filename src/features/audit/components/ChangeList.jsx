import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  layoutStyles,
  radii,
  Row,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';

const PREVIEW_CHANGE_COUNT = 3;
const PREVIEW_LINE_COUNT = 2;

function ChangeRow({ change, isUpdate, isPreview }) {
  const { t } = useTranslation('audit');
  const { colors } = useTheme();
  const { label } = change;
  const oldText = change.oldText || t('emptyValue');
  const newText = change.newText || t('emptyValue');
  const textProps = isPreview ? { numberOfLines: PREVIEW_LINE_COUNT } : { selectable: true };

  return (
    <Row
      accessible
      aria-label={isUpdate ? t('changeLabel', { label, oldText, newText }) : undefined}
      align="flex-start"
    >
      <Typography variant="label" color="textTertiary" style={styles.label}>
        {label}
      </Typography>
      <Row fill wrap gap="xs">
        {isUpdate && (
          <Typography
            variant="label"
            color="textTertiary"
            style={[layoutStyles.shrink, Boolean(change.oldText) && styles.replacedText]}
            {...textProps}
          >
            {oldText}
          </Typography>
        )}
        {isUpdate && <ArrowRight size={13} color={colors.textTertiary} />}
        <Typography variant="labelStrong" style={layoutStyles.shrink} {...textProps}>
          {isUpdate ? newText : change.newText || change.oldText}
        </Typography>
      </Row>
    </Row>
  );
}

/** @param {boolean} [props.isPreview] Shortens the list and its values, for a row. */
export function ChangeList({ changes, isUpdate, isPreview }) {
  const { t } = useTranslation('audit');
  const { colors } = useTheme();
  const visibleChanges = isPreview ? changes.slice(0, PREVIEW_CHANGE_COUNT) : changes;
  const hiddenCount = changes.length - visibleChanges.length;

  if (changes.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={[styles.panel, { backgroundColor: colors.background }]}>
      {visibleChanges.map((change) => (
        <ChangeRow key={change.field} change={change} isUpdate={isUpdate} isPreview={isPreview} />
      ))}
      {hiddenCount > 0 && (
        <Typography variant="captionStrong" color="primary">
          {t('moreChanges', { count: hiddenCount })}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control },
  label: { width: '32%' },
  replacedText: { textDecorationLine: 'line-through' },
});
