import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { Card, Row, spacing, Typography, useTheme } from '../../design-system';
import * as ROUTES from '../routes';
import { canEditParent } from '../timeline/activityPermissions';
import { usePhoneCall } from '../timeline/usePhoneCall';

function ActionTile({ icon: Icon, label, iconColor = 'primary', onPress }) {
  const { colors } = useTheme();

  return (
    <Card aria-label={label} gap="xs" onPress={onPress} style={styles.tile}>
      <Icon size={20} color={colors[iconColor]} />
      <Typography variant="label" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Card>
  );
}

/**
 * Call, Email, Note and Task for a record that the member may edit.
 * @param {object} props `name`, `phone` and `email` are those of the person behind the record.
 */
export const QuickActions = memo(function QuickActions({
  parentType,
  parentId,
  name,
  phone,
  email,
}) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const profile = useProfile();
  const { startCall, logCall } = usePhoneCall({ parentType, parentId, name, phone });
  const parent = { parentType, parentId };

  if (!canEditParent(profile, parentType)) {
    return null;
  }
  return (
    <Row align="stretch">
      <ActionTile
        icon={Phone}
        label={t(phone ? 'kinds.call' : 'call.log')}
        onPress={phone ? startCall : logCall}
      />
      <ActionTile
        icon={Mail}
        label={t('kinds.email')}
        iconColor={email ? 'primary' : 'textTertiary'}
        onPress={() => navigation.navigate(ROUTES.COMPOSE_EMAIL, parent)}
      />
      <ActionTile
        icon={StickyNote}
        label={t('kinds.note')}
        onPress={() => navigation.navigate(ROUTES.ACTIVITY_FORM, { ...parent, name, kind: 'note' })}
      />
      <ActionTile
        icon={SquareCheckBig}
        label={t('kinds.task')}
        onPress={() => navigation.navigate(ROUTES.TASK_FORM, parent)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
