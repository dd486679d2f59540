import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { Card, Row, Typography, useDialogs, useTheme } from '../../design-system';
import { listPhones } from '../../utils/phones';
import { useOpenMap } from '../people/useOpenMap';
import * as ROUTES from '../routes';
import { canEditParent } from '../timeline/activityPermissions';
import { APPEARANCE_BY_VARIANT, MESSAGE_KINDS } from '../timeline/activityPresentation';
import { useActivityPerson } from '../timeline/useActivityPerson';
import { usePhoneCall, usePhoneInteraction } from '../timeline/usePhoneCall';
import { useDetailEntries } from './hooks';

export function ActionTile({ icon: Icon, label, iconColor = 'primary', style, onPress }) {
  const { colors } = useTheme();

  return (
    <Card aria-label={label} gap="xs" onPress={onPress} style={[styles.tile, style]}>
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
      style={styles.wideTile}
      onPress={openMap}
    />
  );
}

function MoreTile({ callee, address, meetingAction }) {
  const { t } = useTranslation('activities');
  const { showActions } = useDialogs();
  const startInteraction = usePhoneInteraction();
  const openMap = useOpenMap(address);
  const hasPhone = listPhones(callee).length > 0;
  const actions = [
    meetingAction,
    ...MESSAGE_KINDS.map((kind) => ({
      icon: APPEARANCE_BY_VARIANT[kind].icon,
      label: t(`kinds.${kind}`),
      description: !hasPhone && t('message.phoneMissing'),
      disabled: !hasPhone,
      onPress: () => startInteraction(kind, callee),
    })),
    address && { icon: Navigation, label: t('directions.label'), onPress: openMap },
  ];

  return (
    <ActionTile
      icon={Ellipsis}
      label={t('moreActions')}
      onPress={() => showActions({ title: callee.name ?? t('moreActions'), actions })}
    />
  );
}

/**
 * Call, Email, Note, Task, the manifests' `quickActions` and More, for a record that the member may
 * edit. The `variant` "location" has Call, Directions to its `address`, Note and Meeting.
 * @param {object} props `name`, `phone` and `email` are those of the person behind the record.
 */
export const QuickActions = memo(function QuickActions({
  parentType,
  parentId,
  name,
  phone,
  email,
  address,
  variant = 'person',
}) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const profile = useProfile();
  const person = useActivityPerson({ parentType, parentId });
  const callee = { parentType, parentId, name, phone, otherPhones: person.otherPhones };
  const { startCall, logCall } = usePhoneCall(callee);
  const featureActions = useDetailEntries('quickActions', parentType);
  const parent = { parentType, parentId };
  const isLocation = variant === 'location';
  const hasPhone = listPhones(callee).length > 0;
  const meetingAction = {
    icon: CalendarPlus,
    label: t('kinds.meeting'),
    onPress: () => navigation.navigate(ROUTES.MEETING_FORM, parent),
  };
  const taskAction = {
    icon: SquareCheckBig,
    label: t('kinds.task'),
    onPress: () => navigation.navigate(ROUTES.TASK_FORM, parent),
  };

  const isErasedPerson = ['lead', 'contact'].includes(parentType) && person.parent.record?.erasedAt;
  if (!canEditParent(profile, parentType) || isErasedPerson) {
    return null;
  }
  return (
    <Row align="stretch">
      <ActionTile
        icon={Phone}
        label={t(hasPhone ? 'kinds.call' : 'call.log')}
        onPress={hasPhone ? startCall : logCall}
      />
      {isLocation ? (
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
      <ActionTile {...(isLocation ? meetingAction : taskAction)} />
      {featureActions.map(({ icon, labelKey, screen }) => (
        <ActionTile
          key={labelKey}
          icon={icon}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen, parent)}
        />
      ))}
      {!isLocation && (
        <MoreTile callee={callee} address={person.address} meetingAction={meetingAction} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 0, paddingVertical: 10 },
  wideTile: { minWidth: 74 },
});
