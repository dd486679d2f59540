import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile, useSession } from '../../../api/sessionHooks';
import {
  layoutStyles,
  radii,
  sizes,
  spacing,
  textStyles,
  Touchable,
  Typography,
  useAction,
  useDialogs,
  useTheme,
} from '../../../design-system';

export function WorkspaceSwitcher() {
  const { t } = useTranslation('workspaces');
  const { colors } = useTheme();
  const { workspace, workspaces } = useProfile();
  const session = useSession();
  const { chooseOption } = useDialogs();

  const [openSheet] = useAction(async () => {
    const option = await chooseOption({
      title: t('switcher.title'),
      options: workspaces.map(({ id, name }) => ({ value: id, label: name })),
      selectedValue: workspace.id,
    });
    if (option) {
      await session.switchWorkspace(option.value);
    }
  });

  return (
    <Touchable
      aria-label={t('switcher.label', { name: workspace.name })}
      onPress={openSheet}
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
    borderRadius: radii.control,
  },
});
