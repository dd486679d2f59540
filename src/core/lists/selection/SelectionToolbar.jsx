import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import {
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useAction,
  useDialogs,
  useToneColors,
} from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { isPermitted, useFeatureEntries } from '../../featureRegistry';
import { useBulkActionRunner } from './useBulkActionRunner';

const MAX_BUTTON_COUNT = 4;

/** Lists the declaration's actions and the manifests', with the destructive ones last. */
export function usePermittedBulkActions({ entity, bulkActions }) {
  const profile = useProfile();
  const { getRecordView } = useWorkspaceSync();
  const featureActions = useFeatureEntries('bulkActions').filter(
    ({ entities, requiredEntity }) =>
      entities.includes(entity) && getRecordView(requiredEntity).records.length > 0,
  );

  const ownActions = bulkActions.filter((action) => isPermitted(profile, action));
  return [
    ...ownActions.filter(({ tone }) => tone !== 'danger'),
    ...featureActions,
    ...ownActions.filter(({ tone }) => tone === 'danger'),
  ];
}

function ToolbarButton({ icon: Icon, label, tone = 'primary', disabled, ...touchableProps }) {
  const { color, containerColor } = useToneColors(tone);

  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, { backgroundColor: containerColor }, disabled && styles.disabled]}
      {...touchableProps}
    >
      <Icon size={20} color={color} />
      <Typography variant="captionStrong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Touchable>
  );
}

/** The bulk actions for `selection`. Those that do not fit are behind "More". */
export function SelectionToolbar({ declaration, selection }) {
  const { t } = useTranslation('lists');
  const { showActions } = useDialogs();
  const { entity } = declaration;
  const { applyToSelection } = useBulkActionRunner(entity);

  const [applyAction, isRunning] = useAction(async (action) => {
    if (await applyToSelection(action, selection)) {
      selection.endSelection();
    }
  });

  const actions = usePermittedBulkActions(declaration).map((action) => ({
    label: t(action.labelKey),
    icon: action.icon,
    tone: action.tone,
    onPress: () => applyAction(action),
  }));
  const moreAction = {
    label: t('selection.more'),
    'aria-label': t('selection.moreActions'),
    icon: Ellipsis,
    tone: 'neutral',
    onPress: () =>
      showActions({
        title: t(`${entity}:count`, { count: selection.count }),
        actions: actions.slice(MAX_BUTTON_COUNT - 1),
      }),
  };
  const buttons =
    actions.length > MAX_BUTTON_COUNT
      ? [...actions.slice(0, MAX_BUTTON_COUNT - 1), moreAction]
      : actions;

  return (
    <Row gap="xs" align="stretch">
      {buttons.map((button) => (
        <ToolbarButton
          key={button.label}
          aria-label={t(`${entity}:recordType.list.selectionAction`, { action: button.label })}
          disabled={selection.count === 0 || selection.isSelectingAll || isRunning}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  disabled: { opacity: 0.45 },
});
