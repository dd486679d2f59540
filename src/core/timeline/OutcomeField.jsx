import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ErrorNotice,
  layoutStyles,
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../design-system';
import { APPEARANCE_BY_OUTCOME } from './activityPresentation';

function OutcomeTile({ icon: Icon, label, isSelected, onPress }) {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  const borderColor = isSelected ? colors.primary : colors.border;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor, borderColor }]}
    >
      <Icon size={18} color={colors[color]} />
      <Typography
        variant={isSelected ? 'bodyStrong' : 'body'}
        color={color}
        style={layoutStyles.shrink}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

/** Edits the form's `outcome`. */
export function OutcomeField({ form }) {
  const { t } = useTranslation('activities');
  const { field, fieldState } = useController({ control: form.control, name: 'outcome' });

  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('fields.outcome')} align="stretch">
        {Object.entries(APPEARANCE_BY_OUTCOME).map(([outcome, { icon }]) => (
          <OutcomeTile
            key={outcome}
            icon={icon}
            label={t(`outcomes.${outcome}`)}
            isSelected={outcome === field.value}
            onPress={() => field.onChange(outcome)}
          />
        ))}
      </Row>
      <ErrorNotice message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
