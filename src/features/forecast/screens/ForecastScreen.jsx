import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { useOwnerFilterOptions } from '../../../core/members/hooks';
import { useScreenAmounts } from '../../../core/money/MoneyFormat';
import {
  ChipRow,
  Column,
  FilterChip,
  IsSharingImageContext,
  QueryContent,
  Screen,
  ScrollContent,
  spacing,
  useImageSharing,
  useTheme,
} from '../../../design-system';
import { getTodayInTimeZone } from '../../../utils/dates';
import { getMonthOfDate, getPeriodRange } from '../../opportunities/closePeriods';
import { UnsentChangesNotice } from '../../opportunities/components/UnsentChangesNotice';
import { PipelineChip } from '../../stages/components/PipelineChip';
import { ForecastReport } from '../components/ForecastReport';
import { listForecastAmounts } from '../forecastMetrics';
import { useForecast } from '../hooks';

const PERIOD_NAMES = [
  'nextSixMonths',
  'thisQuarter',
  'nextQuarter',
  'thisYear',
  'nextTwelveMonths',
  'lastSixMonths',
];

export function ForecastScreen() {
  const { t } = useTranslation('forecast');
  const { colors } = useTheme();
  const today = getTodayInTimeZone(useProfile().workspace.timeZone);
  const canFilterByRep = usePermission('opportunities.readAll');
  const [periodName, setPeriodName] = useState(PERIOD_NAMES[0]);
  const [ownerId, setOwnerId] = useState();
  const [pipelineId, setPipelineId] = useState();
  const [selectedMonth, setSelectedMonth] = useState(getMonthOfDate(today));
  const ownerOptions = useOwnerFilterOptions('opportunities', ownerId);
  const reportRef = useRef(null);

  const filters = { ownerId, pipelineId, ...getPeriodRange(periodName, today) };
  const query = useForecast(filters);
  useScreenAmounts(query.data ? listForecastAmounts(query.data) : []);
  const hasOpportunities = query.data?.repForecasts.length > 0;
  const [shareReport, isSharingImage] = useImageSharing(reportRef, `forecast-${today}.png`);
  const getPeriodLabel = (name) => t(`opportunities:periods.${name}`);

  return (
    <Screen
      title={t('title')}
      actions={[hasOpportunities && { icon: Share, label: t('share'), onPress: shareReport }]}
    >
      <ChipRow>
        <FilterChip
          label={t('period')}
          options={PERIOD_NAMES.map((value) => ({ value, label: getPeriodLabel(value) }))}
          value={periodName}
          onChange={setPeriodName}
        />
        {canFilterByRep && (
          <FilterChip
            label={t(ownerId ? 'rep' : 'allReps')}
            anyLabel={t('allReps')}
            options={ownerOptions}
            value={ownerId}
            onChange={setOwnerId}
          />
        )}
        <PipelineChip isOptional value={pipelineId} onChange={setPipelineId} />
      </ChipRow>
      <ScrollContent onRefresh={query.refresh}>
        <IsSharingImageContext value={isSharingImage}>
          <QueryContent query={query}>
            {(forecast) => (
              <Column
                ref={reportRef}
                collapsable={false}
                gap="lg"
                style={[styles.report, { backgroundColor: colors.background }]}
              >
                <UnsentChangesNotice />
                <ForecastReport
                  forecast={forecast}
                  filters={filters}
                  periodLabel={getPeriodLabel(periodName)}
                  selectedMonth={selectedMonth}
                  onSelectMonth={setSelectedMonth}
                />
              </Column>
            )}
          </QueryContent>
        </IsSharingImageContext>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The shared image includes this padding, which the margin cancels on screen.
  report: { flexGrow: 1, margin: -spacing.sm, padding: spacing.sm },
});
