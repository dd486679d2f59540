import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useScreenAmounts } from '../../../core/money/MoneyFormat';
import { Column, SectionTitle, spacing, Typography, useTheme } from '../../../design-system';
import { listReportAmounts } from '../reportValues';
import { useOpenRow } from '../useOpenRow';
import { ReportChart } from './ReportChart';
import { ReportSummary } from './ReportSummary';
import { ReportTable } from './ReportTable';

/** The view that `ref` receives names its report and workspace, so its image stands alone. */
export function ReportContent({ report, earlierPeriods, ref }) {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { workspace } = useProfile();
  const openRow = useOpenRow();
  useScreenAmounts(listReportAmounts(report));

  return (
    <Column
      ref={ref}
      collapsable={false}
      gap="xl"
      style={[styles.content, { backgroundColor: colors.background }]}
    >
      <ReportSummary report={report} earlierPeriods={earlierPeriods} />
      {report.sections
        .filter((section) => section.rows.length > 0)
        .map((section) => (
          <Column key={section.key} gap="md">
            <SectionTitle title={t(`sections.${section.key}`)} />
            <ReportChart section={section} onOpenRow={openRow} />
            <ReportTable section={section} onOpenRow={openRow} />
          </Column>
        ))}
      <Column gap="xs">
        <Typography variant="captionStrong" color="textSecondary">
          {[t(`reports.${report.name}.title`), report.ownerName, workspace.name]
            .filter(Boolean)
            .join(' · ')}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {t(`reports.${report.name}.method`)}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The shared image includes this padding, which the margin cancels on screen.
  content: { margin: -spacing.lg, padding: spacing.lg },
});
