import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  Card,
  Column,
  Pill,
  Row,
  spacing,
  Touchable,
  Typography,
  useAction,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { abbreviateName, getFirstName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { NextStepLine } from '../../opportunities/components/NextStepLine';
import { listFlagPills } from '../../opportunities/opportunityFlags';
import { useOpportunityActivity } from '../../opportunities/useOpportunityActivity';

/** Adds a note that mentions the owner. */
function AskButton({ opportunity: { id, title, ownerId, ownerName }, reasons }) {
  const { t } = useTranslation('review');
  const { member } = useProfile();
  const { createRecord } = useRecordEdits();
  const { showSuccess } = useFeedback();
  const [isAsked, setIsAsked] = useState(false);

  const [askOwner] = useAction(async () => {
    const note = {
      parentType: 'opportunity',
      parentId: id,
      kind: 'note',
      at: new Date().toISOString(),
      body: t('ask.note', { name: ownerName, reasons }),
      mentionedMemberIds: [ownerId],
    };
    await createRecord('activities', note, { localValues: { byMemberId: member.id } });
    setIsAsked(true);
    showSuccess(t('ask.done', { name: getFirstName(ownerName) }));
  });

  return (
    <Button
      variant="text"
      size="compact"
      label={t(isAsked ? 'ask.asked' : 'ask.action')}
      aria-label={t('ask.label', { name: ownerName, title })}
      disabled={isAsked}
      onPress={askOwner}
    />
  );
}

export function FlaggedOpportunityCard({ opportunity }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useProfile();
  const formatAmount = useMoneyFormat();
  const currentTime = useCurrentTime();
  const { nextStep } = useOpportunityActivity(opportunity, currentTime);
  const { id, title, amount, customerName, ownerId, ownerName } = opportunity;
  const pills = listFlagPills(opportunity, formatAmount);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id })}
        style={styles.summary}
      >
        <Row gap="md">
          <Column fill>
            <Typography variant="bodyStrong" numberOfLines={2}>
              {title}
            </Typography>
            <Typography variant="caption" color="textTertiary" numberOfLines={1}>
              {`${customerName} · ${ownerName ? abbreviateName(ownerName) : t('unassigned')}`}
            </Typography>
          </Column>
          <Typography variant="amount">{formatAmount(amount)}</Typography>
        </Row>
        <NextStepLine nextStep={nextStep} currentTime={currentTime} />
      </Touchable>
      <Row style={styles.footer}>
        <Row fill wrap gap="xs" style={styles.pills}>
          {pills.map((pill) => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
        {Boolean(ownerId) && ownerId !== member.id && (
          <AskButton
            opportunity={opportunity}
            reasons={pills.map(({ label }) => label).join('. ')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  pills: { paddingVertical: 10 },
});
