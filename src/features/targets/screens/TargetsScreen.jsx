import { addMonths } from 'date-fns/addMonths';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { amountRule } from '../../../api/validation';
import { useAssignableMemberOptions } from '../../../core/members/hooks';
import { useMoneyFormat, useScreenAmounts } from '../../../core/money/MoneyFormat';
import {
  Avatar,
  Button,
  ChipRow,
  FilterChip,
  ListFallback,
  ListItem,
  Screen,
  ScrollContent,
  SearchableListGroup,
  SyncMarker,
  Typography,
  useAction,
  useDialogs,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useCachedList, useRecordList } from '../../../sync/useRecordList';
import { getTodayInTimeZone, toCalendarDate, toDate } from '../../../utils/dates';
import { getDateFormatter } from '../../../utils/intlFormatters';
import { formatAmountInput } from '../../../utils/money';
import { createRecordSearch } from '../../../utils/search';
import { getMonthOfDate } from '../../opportunities/closePeriods';
import { useTargetAmount } from '../hooks';

const MONTH_OFFSETS = [-3, -2, -1, 0, 1, 2, 3, 4, 5, 6];

const buildMemberMatcher = createRecordSearch(['displayName', 'email']);

function shiftMonth(month, offset) {
  return getMonthOfDate(toCalendarDate(addMonths(toDate(month), offset)));
}

function listMonthOptions(month) {
  const formatter = getDateFormatter({ month: 'long', year: 'numeric' });
  return MONTH_OFFSETS.map((offset) => shiftMonth(month, offset)).map((value) => ({
    value,
    label: formatter.format(toDate(value)),
  }));
}

function TargetRow({ member, month, target }) {
  const { t } = useTranslation('targets');
  const { currency } = useProfile().workspace;
  const formatAmount = useMoneyFormat();
  const { promptText } = useDialogs();
  const { createRecord, updateRecord } = useRecordEdits();
  const hasTarget = Number(target?.amount) > 0;

  const [editTarget] = useAction(async () => {
    const amount = await promptText({
      title: member.displayName,
      label: t('fields.amount'),
      hint: t('clearHint'),
      kind: 'amount',
      suffix: currency,
      initialText: target && formatAmountInput(target.amount),
      rule: amountRule,
      confirmLabel: t('actions.save'),
    });
    if (amount) {
      await (target
        ? updateRecord('targets', target, { amount })
        : createRecord('targets', { memberId: member.id, month, amount }));
    }
  });

  return (
    <ListItem
      leading={<Avatar name={member.displayName} size={36} />}
      title={member.displayName}
      description={t(`roles.${member.role}`)}
      trailing={
        <>
          {target && <SyncMarker record={target} />}
          <Typography
            variant={hasTarget ? 'amount' : 'labelStrong'}
            color={hasTarget ? 'textPrimary' : 'primary'}
          >
            {hasTarget ? formatAmount(target.amount) : t('set')}
          </Typography>
        </>
      }
      onPress={editTarget}
    />
  );
}

function TargetList({ month, targets }) {
  const { t } = useTranslation('targets');
  const formatAmount = useMoneyFormat();
  const { groupEdits } = useRecordEdits();
  const totalAmount = useTargetAmount(month);
  const sellerIds = new Set(useAssignableMemberOptions('opportunities').map(({ value }) => value));
  const targetsByMemberId = new Map(targets.map((target) => [target.memberId, target]));
  const members = useCachedList('members', { sort: 'name' }).filter(
    ({ id }) => sellerIds.has(id) || targetsByMemberId.has(id),
  );
  const copyableTargets = useCachedList('targets', { month: shiftMonth(month, -1) }).filter(
    ({ memberId }) => sellerIds.has(memberId) && !targetsByMemberId.has(memberId),
  );

  const [copyTargets] = useAction(() =>
    groupEdits(({ createRecord }) =>
      Promise.all(
        copyableTargets.map(({ memberId, amount }) =>
          createRecord('targets', { memberId, month, amount }),
        ),
      ),
    ),
  );

  return (
    <>
      <SearchableListGroup
        items={members}
        buildMatcher={buildMemberMatcher}
        renderItem={(member) => (
          <TargetRow
            key={member.id}
            member={member}
            month={month}
            target={targetsByMemberId.get(member.id)}
          />
        )}
      >
        <ListItem
          title={t('total')}
          trailing={<Typography variant="amountLarge">{formatAmount(totalAmount ?? 0)}</Typography>}
        />
      </SearchableListGroup>
      {copyableTargets.length > 0 && (
        <Button variant="tonal" icon={Copy} label={t('copy')} onPress={copyTargets} />
      )}
    </>
  );
}

/** The optional route parameter `month` is the month that it opens on. */
export function TargetsScreen({ route }) {
  const { t } = useTranslation('targets');
  const { timeZone } = useProfile().workspace;
  const [month, setMonth] = useState(
    route.params?.month ?? getMonthOfDate(getTodayInTimeZone(timeZone)),
  );
  const list = useRecordList('targets', { month });
  useScreenAmounts(list.records.map(({ amount }) => amount));

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <ChipRow>
        <FilterChip
          label={t('month')}
          options={listMonthOptions(month)}
          value={month}
          onChange={setMonth}
        />
      </ChipRow>
      {list.isLoading || list.error ? (
        <ListFallback list={list} />
      ) : (
        <ScrollContent onRefresh={list.refresh}>
          <TargetList month={month} targets={list.records} />
        </ScrollContent>
      )}
    </Screen>
  );
}
