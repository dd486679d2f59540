import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  layoutStyles,
  radii,
  sizes,
  spacing,
  textStyles,
  Touchable,
  Typography,
  useDialogs,
  useTheme,
} from '../../../design-system';
import { WorkspaceMenu } from './WorkspaceMenu';

export function WorkspaceSwitcher() {
  const { t } = useTranslation('workspaces');
  const { colors } = useTheme();
  const { workspace } = useProfile();
  const { showSheet } = useDialogs();

  return (
    <Touchable
      aria-label={t('switcher.label', { name: workspace.name })}
      onPress={() => showSheet(WorkspaceMenu, { title: t('switcher.title') })}
      style={styles.button}
    >
      <Typography
        variant="label"
        color="textSecondary"
        numberOfLines={1}
        style={layoutStyles.shrink}
      >
        {workspace.name}
      </Typography>
      <ChevronDown size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a full touch target within the height of one line.
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: (textStyles.label.lineHeight - sizes.touchTarget) / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
});
