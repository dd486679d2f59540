import { useNavigation } from '@react-navigation/native';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  QueryContent,
  Row,
  ScrollContent,
  SectionTitle,
  sizes,
  spacing,
  StatTile,
  Touchable,
  Typography,
} from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';
import { formatNumber } from '../../../utils/numbers';
import { fetchSupportDashboard } from '../api';
import { PRIORITY_TONES } from '../ticketPresentation';
import { TICKET_PRIORITIES } from '../ticketRules';
import { CountMeter } from './CountMeter';
import { OpenTicketsPanel } from './OpenTicketsPanel';
import { SatisfactionCard } from './SatisfactionCard';

// A ticket becomes overdue without a change, and some roles receive no ticket changes.
const REFETCH_INTERVAL_MS = 60_000;

function PriorityRow({ priority, metrics: { priorityCounts, openCount }, onPress }) {
  const { t } = useTranslation('tickets');
  const Container = onPress ? Touchable : View;
  const label = t(`priorities.${priority}`);
  const count = priorityCounts[priority];

  return (
    <Container
      accessible
      aria-label={`${label}: ${count}`}
      onPress={onPress}
      style={styles.priorityRow}
    >
      <CountMeter
        label={label}
        tone={PRIORITY_TONES[priority]}
        count={count}
        totalCount={openCount}
      >
        <Typography variant="label" color="textSecondary" style={styles.priorityLabel}>
          {label}
        </Typography>
      </CountMeter>
    </Container>
  );
}

function SupportMetrics({ metrics }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const canReadTickets = usePermission('tickets.read');
  const buildNavigationHandler = (screen, params) =>
    canReadTickets ? () => navigation.push(screen, params) : undefined;
  const buildListHandler = (filters) => buildNavigationHandler(ROUTES.TICKETS, { filters });

  return (
    <>
      <OpenTicketsPanel metrics={metrics} buildListHandler={buildListHandler} />
      <Row gap="md" align="stretch">
        <StatTile
          icon={ClockAlert}
          tone={metrics.overdueCount > 0 ? 'danger' : 'neutral'}
          label={t('dashboard.overdue')}
          value={formatNumber(metrics.overdueCount)}
          onPress={buildListHandler({ overdue: true })}
        />
        <StatTile
          icon={Inbox}
          tone={metrics.unassignedCount > 0 ? 'warning' : 'neutral'}
          label={t('unassigned')}
          value={formatNumber(metrics.unassignedCount)}
          onPress={buildListHandler({ unresolved: true, assigneeId: 'none' })}
        />
      </Row>
      <SatisfactionCard metrics={metrics} onPress={buildNavigationHandler(ROUTES.SURVEY_ANSWERS)} />
      {metrics.openCount > 0 && (
        <Card gap="xs" style={styles.priorityCard}>
          <SectionTitle title={t('dashboard.byPriority')} />
          <View>
            {TICKET_PRIORITIES.map((priority) => (
              <PriorityRow
                key={priority}
                priority={priority}
                metrics={metrics}
                onPress={buildListHandler({ unresolved: true, priority })}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
}

export function SupportTab({ header }) {
  const query = useServerQuery({
    queryKey: ['dashboard', 'support'],
    fetchData: fetchSupportDashboard,
    entities: ['tickets', 'surveys'],
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <ScrollContent gap="md" onRefresh={query.refresh} contentContainerStyle={styles.content}>
      {header}
      <QueryContent query={query}>{(metrics) => <SupportMetrics metrics={metrics} />}</QueryContent>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  priorityCard: { paddingBottom: spacing.sm },
  priorityRow: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  priorityLabel: { minWidth: 52 },
});
