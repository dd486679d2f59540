import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { Card, Row, spacing, Typography, useTheme } from '../../design-system';
import { useOpenMap } from '../people/useOpenMap';
import * as ROUTES from '../routes';
import { canEditParent } from '../timeline/activityPermissions';
import { usePhoneCall } from '../timeline/usePhoneCall';
import { useDetailEntries } from './hooks';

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

function DirectionsTile({ address }) {
  const { t } = useTranslation();
  const openMap = useOpenMap(address);

  return (
    <ActionTile
      icon={Navigation}
      label={t('directions.label')}
      iconColor={address ? 'primary' : 'textTertiary'}
      onPress={openMap}
    />
  );
}

/**
 * Call, Email, Note, Task and the manifests' `quickActions`, for a record that the member may edit.
 * A company has Directions to its `address` in place of Email.
 * @param {object} props `name`, `phone` and `email` are those of the person behind the record.
 */
export const QuickActions = memo(function QuickActions({
  parentType,
  parentId,
  name,
  phone,
  email,
  address,
}) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const profile = useProfile();
  const { startCall, logCall } = usePhoneCall({ parentType, parentId, name, phone });
  const featureActions = useDetailEntries('quickActions', parentType);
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
      {parentType === 'company' ? (
        <DirectionsTile address={address} />
      ) : (
        <ActionTile
          icon={Mail}
          label={t('kinds.email')}
          iconColor={email ? 'primary' : 'textTertiary'}
          onPress={() => navigation.navigate(ROUTES.COMPOSE_EMAIL, parent)}
        />
      )}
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
      {featureActions.map(({ icon, labelKey, screen }) => (
        <ActionTile
          key={labelKey}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen, parent)}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
