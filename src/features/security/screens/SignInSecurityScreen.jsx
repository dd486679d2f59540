import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  QueryContent,
  Screen,
  ScrollContent,
  SearchableListGroup,
  Typography,
} from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';
import { createRecordSearch } from '../../../utils/search';
import { listTwoStepStatuses } from '../api';
import { MemberStatusRow } from '../components/MemberStatusRow';
import { TwoStepRequirement } from '../components/TwoStepRequirement';

const buildStatusMatcher = createRecordSearch(['displayName', 'email']);

function StatusGroup({ titleKey, statuses, hint, onReset }) {
  const { t } = useTranslation('security');

  if (statuses.length === 0) {
    return null;
  }
  return (
    <>
      <SearchableListGroup
        title={t(titleKey, { count: statuses.length })}
        items={statuses}
        buildMatcher={buildStatusMatcher}
        renderItem={(status) => (
          <MemberStatusRow key={status.memberId} status={status} onReset={onReset} />
        )}
      />
      {Boolean(hint) && (
        <Typography variant="caption" color="textTertiary">
          {hint}
        </Typography>
      )}
    </>
  );
}

export function SignInSecurityScreen() {
  const { t } = useTranslation('security');
  const { hasTwoStep } = useProfile().user;
  // A member's setup has no change event, so the list loads on each visit.
  const query = useServerQuery({
    queryKey: ['two-step-statuses', hasTwoStep],
    fetchData: listTwoStepStatuses,
    entities: ['members'],
    refetchOnMount: 'always',
  });

  return (
    <Screen title={t('policy.title')}>
      <ScrollContent onRefresh={query.refresh}>
        <TwoStepRequirement />
        <QueryContent query={query}>
          {(statuses) => (
            <>
              <StatusGroup
                titleKey="policy.missing"
                statuses={statuses.filter((status) => !status.hasTwoStep)}
              />
              <StatusGroup
                titleKey="policy.enabled"
                statuses={statuses.filter((status) => status.hasTwoStep)}
                hint={t('policy.resetHint')}
                onReset={query.refresh}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
