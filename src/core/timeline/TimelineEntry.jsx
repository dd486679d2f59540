import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import {
  Column,
  IconButton,
  IconTile,
  layoutStyles,
  Row,
  spacing,
  SyncMarker,
  Typography,
} from '../../design-system';
import { useCachedRecords } from '../../sync/useRecordList';
import { formatAge, formatDateTime, formatInstant } from '../../utils/dates';
import { abbreviateName } from '../../utils/names';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useFeatureEntries } from '../featureRegistry';
import { useMember } from '../members/hooks';
import * as ROUTES from '../routes';
import { canEditActivity } from './activityPermissions';
import { describeActivity, getActivitySummary } from './activityPresentation';
import { ExpandableText } from './ExpandableText';
import { useActivityParent } from './hooks';

function EntryAge({ at }) {
  useCurrentTime();
  return (
    <Typography variant="caption" color="textTertiary" aria-label={formatDateTime(at)}>
      {formatAge(at)}
    </Typography>
  );
}

function EntryByline({ activity, parent }) {
  const { t } = useTranslation('activities');
  const { kind, direction, mail, dueAt, done } = activity;
  const author = useMember(activity.byMemberId);
  const memberName = author && abbreviateName(author.displayName);
  const byline = [
    direction === 'in' ? mail?.name || mail?.address : memberName,
    parent?.name &&
      t('timeline.parent', { type: t(parent.recordType.labelKey), name: parent.name }),
    kind === 'task' && dueAt && !done && t('timeline.due', { time: formatInstant(dueAt) }),
  ].filter(Boolean);

  return (
    <>
      {byline.length > 0 && (
        <Typography variant="caption" color="textTertiary" numberOfLines={2}>
          {byline.join(' · ')}
        </Typography>
      )}
      <SyncMarker record={activity} />
    </>
  );
}

function EntrySections({ activity, slot }) {
  return useFeatureEntries('timelineSections')
    .filter((section) => section.slot === slot)
    .map(({ key, component: Section }) => <Section key={key} activity={activity} />);
}

/** `isRelated` marks an activity of another record, which the entry names and opens. */
export const TimelineEntry = memo(function TimelineEntry({ activity, isRelated }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const profile = useProfile();
  const parent = useActivityParent(activity);
  const { icon, tone, title, text } = describeActivity(
    activity,
    useFeatureEntries('timelineEvents'),
    useCachedRecords('custom-fields'),
  );
  const { id, kind, mail, parentId } = activity;

  const openButton = isRelated &&
    parent.record &&
    parent.detailScreen && {
      icon: ChevronRight,
      label: t('timeline.openParent', { name: parent.name }),
      onPress: () => navigation.push(parent.detailScreen, { id: parentId }),
    };
  const editButton = canEditActivity(profile, activity) && {
    icon: Pencil,
    label: t('timeline.edit', { summary: getActivitySummary(activity) }),
    onPress: () =>
      navigation.navigate(kind === 'task' ? ROUTES.TASK_FORM : ROUTES.ACTIVITY_FORM, { id }),
  };
  const meetingButton = kind === 'meeting' && {
    icon: ChevronRight,
    label: t('timeline.openParent', { name: getActivitySummary(activity) }),
    onPress: () => navigation.push(ROUTES.MEETING_DETAIL, { id }),
  };
  const button = meetingButton || openButton || editButton;

  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xxs" style={styles.content}>
        <Row gap="md" align="baseline">
          <Typography variant="bodyStrong" style={layoutStyles.fill}>
            {title}
          </Typography>
          <EntryAge at={activity.at} />
        </Row>
        <Row gap="md" align="flex-start">
          <Column fill gap="xxs">
            {Boolean(mail?.subject) && (
              <Typography variant="labelStrong">{mail.subject}</Typography>
            )}
            {Boolean(text || mail?.quotedText) && (
              <ExpandableText text={text} expandedText={mail?.quotedText} />
            )}
            <EntrySections activity={activity} slot="body" />
            <EntryByline activity={activity} parent={isRelated ? parent : undefined} />
            <EntrySections activity={activity} slot="footer" />
          </Column>
          {button && (
            <IconButton iconSize={16} color="textTertiary" style={styles.button} {...button} />
          )}
        </Row>
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  content: { minHeight: 36, justifyContent: 'center' },
  // The button keeps its touch size while its icon lines up with the age above it.
  button: { marginHorizontal: -spacing.md, marginVertical: -spacing.md },
});
