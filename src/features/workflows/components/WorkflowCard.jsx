import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Funnel from 'lucide-react-native/icons/funnel';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import {
  Column,
  layoutStyles,
  ListGroup,
  ListItem,
  Pill,
  Row,
  sizes,
  spacing,
  SyncMarker,
  Toggle,
  Touchable,
  Typography,
  useAction,
  useFeedback,
  useTheme,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { ICON_BY_ACTION_TYPE } from '../actionIcons';
import { buildCatalog } from '../catalog';
import { filterValidEntries } from '../definitionErrors';
import { describeCondition } from '../descriptions';
import { useRunSummary, useWorkflowReferences } from '../hooks';

function RunHistoryLink({ workflow }) {
  const { t } = useTranslation('workflows');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { text, failedCount } = useRunSummary(workflow.id);
  const color = failedCount > 0 ? 'danger' : 'textTertiary';

  return (
    <Touchable
      aria-label={t('runs.linkLabel', { name: workflow.name, summary: text })}
      onPress={() => navigation.navigate(ROUTES.WORKFLOW_RUNS, { id: workflow.id })}
      style={styles.historyLink}
    >
      <History size={15} color={colors[color]} />
      <Typography variant="caption" color={color} style={layoutStyles.fill}>
        {text}
      </Typography>
      <ChevronRight size={16} color={colors.textTertiary} />
    </Touchable>
  );
}

/** @param {{ workflow: import('../../../api/schema').components['schemas']['Workflow'] }} props */
export function WorkflowCard({ workflow }) {
  const { t } = useTranslation('workflows');
  const navigation = useNavigation();
  const { showWarning } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const catalog = buildCatalog(workflow.trigger, useWorkflowReferences());
  const isInvalid = filterValidEntries(workflow, catalog).invalidCount > 0;
  const actionTypes = [...new Set(workflow.actions.map(({ type }) => type))];
  const openEditor = () => navigation.navigate(ROUTES.WORKFLOW_FORM, { id: workflow.id });

  const [setEnabled] = useAction(async (enabled) => {
    if (enabled && isInvalid) {
      showWarning(t('fixBeforeEnabling'), { label: t('actions.edit'), onPress: openEditor });
    } else {
      await updateRecord('workflows', workflow, { enabled });
    }
  });

  return (
    <ListGroup>
      <Column>
        <ListItem
          icon={workflow.enabled ? Zap : ZapOff}
          tone={workflow.enabled ? 'warning' : 'neutral'}
          title={workflow.name}
          description={t(`triggers.${workflow.trigger}`)}
          onPress={openEditor}
          control={<Toggle label={workflow.name} value={workflow.enabled} onChange={setEnabled} />}
        />
        <Row wrap gap="xs" style={styles.pills}>
          {isInvalid && <Pill tone="danger" icon={CircleAlert} label={t('needsFix')} />}
          {workflow.conditions.map((condition, index) => (
            <Pill
              key={index}
              tone="info"
              icon={Funnel}
              label={describeCondition(condition, catalog)}
            />
          ))}
          {actionTypes.map((type) => (
            <Pill
              key={type}
              tone="primary"
              icon={ICON_BY_ACTION_TYPE[type]}
              label={t(`actionTypes.${type}.name`)}
            />
          ))}
          <SyncMarker record={workflow} />
        </Row>
      </Column>
      <RunHistoryLink workflow={workflow} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  historyLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
