import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, ListItem, spacing, Typography, useDialogs } from '../../../design-system';
import { moveElement } from '../../../utils/ordering';
import { ICON_BY_ACTION_TYPE } from '../actionIcons';
import { findActionError } from '../definitionErrors';
import { describeActionParameters } from '../descriptions';

/** Shows `actions[index]`. `onChange` receives all actions after a move or a removal. */
export function ActionRow({ actions, index, catalog, onEdit, onChange }) {
  const { t } = useTranslation('workflows');
  const { showActions } = useDialogs();
  const action = actions[index];
  const title = `${index + 1}. ${t(`actionTypes.${action.type}.name`)}`;
  const errorKey = findActionError(actions, index, catalog);

  const menuActions = [
    { label: t('actions.edit'), icon: Pencil, onPress: onEdit },
    index > 0 && {
      label: t('actionList.moveUp'),
      icon: ArrowUp,
      onPress: () => onChange(moveElement(actions, index, index - 1)),
    },
    index < actions.length - 1 && {
      label: t('actionList.moveDown'),
      icon: ArrowDown,
      onPress: () => onChange(moveElement(actions, index, index + 1)),
    },
    {
      label: t('actionList.remove'),
      icon: Trash,
      tone: 'danger',
      onPress: () => onChange(actions.filter((other) => other !== action)),
    },
  ];

  return (
    <>
      <ListItem
        icon={ICON_BY_ACTION_TYPE[action.type]}
        tone={errorKey ? 'danger' : 'primary'}
        title={title}
        description={describeActionParameters(action, catalog)}
        onPress={onEdit}
        control={
          <IconButton
            icon={EllipsisVertical}
            iconSize={18}
            color="textSecondary"
            label={t('actionList.menu', { number: index + 1 })}
            onPress={() => showActions({ title, actions: menuActions })}
            style={styles.menuButton}
          />
        }
      />
      {errorKey && (
        <Typography variant="captionStrong" color="danger" style={styles.error}>
          {t(`definitionErrors.${errorKey}`)}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -spacing.sm },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
