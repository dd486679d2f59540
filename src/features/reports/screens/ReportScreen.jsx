import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import {
  Button,
  ChipRow,
  EmptyState,
  ForbiddenState,
  IsSharingImageContext,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { getTodayInTimeZone } from '../../../utils/dates';
import { PipelineChip } from '../../stages/components/PipelineChip';
import { PeriodChip } from '../components/PeriodChip';
import { ReportContent } from '../components/ReportContent';
import { useReport, useReportSharing } from '../hooks';
import { REPORT_DEFINITIONS } from '../reportDefinitions';
import { buildPeriod, DEFAULT_PERIOD_NAME } from '../reportPeriods';

function ReportViewer({ definition }) {
  const { name, icon } = definition;
  const { t } = useTranslation('reports');
  const today = getTodayInTimeZone(useProfile().workspace.timeZone);
  const [period, setPeriod] = useState(() => buildPeriod(DEFAULT_PERIOD_NAME, today));
  const [pipelineId, setPipelineId] = useState();
  const filters = { ...period, pipelineId };
  const contentRef = useRef(null);
  const query = useReport(definition, filters);
  const { openShareMenu, isSharing, isSharingImage } = useReportSharing(name, filters, contentRef);

  const hasRows = query.data?.sections.some((section) => section.rows.length > 0);
  const emptyState = (
    <EmptyState
      icon={icon}
      title={t('empty.title')}
      message={t(`reports.${name}.empty`)}
      secondaryAction={
        period.name !== 'allTime' && {
          label: t('empty.showAllTime'),
          onPress: () => setPeriod(buildPeriod('allTime', today)),
        }
      }
    />
  );

  return (
    <Screen
      title={t(`reports.${name}.title`)}
      subtitle={Boolean(query.data?.ownerName) && t('ownMetrics')}
      footer={
        hasRows && (
          <Button
            icon={Share}
            label={t('share.action')}
            isLoading={isSharing}
            onPress={openShareMenu}
          />
        )
      }
    >
      <ChipRow>
        <PeriodChip period={period} today={today} onChange={setPeriod} />
        {definition.hasPipelineFilter && (
          <PipelineChip isOptional value={pipelineId} onChange={setPipelineId} />
        )}
      </ChipRow>
      <ScrollContent onRefresh={query.refresh}>
        <IsSharingImageContext value={isSharingImage}>
          <QueryContent query={query}>
            {(report) =>
              hasRows ? (
                <ReportContent
                  ref={contentRef}
                  report={report}
                  earlierPeriods={query.earlierPeriods}
                />
              ) : (
                emptyState
              )
            }
          </QueryContent>
        </IsSharingImageContext>
      </ScrollContent>
    </Screen>
  );
}

/** The route parameter `name` is a report's, such as "win-rate". */
export function ReportScreen({ route }) {
  const definition = REPORT_DEFINITIONS.find(({ name }) => name === route.params.name);

  if (!usePermission(definition.permission)) {
    return (
      <Screen>
        <ForbiddenState />
      </Screen>
    );
  }
  return <ReportViewer definition={definition} />;
}
