import Plus from 'lucide-react-native/icons/plus';
import Workflow from 'lucide-react-native/icons/workflow';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  ListGroup,
  ListItem,
  RecordList,
  Screen,
  useDialogs,
} from '../../../design-system';
import { WorkflowCard } from '../components/WorkflowCard';
import { useWorkflowList } from '../hooks';
import { listPresets } from '../presets';

export function WorkflowsScreen({ navigation }) {
  const { t } = useTranslation('workflows');
  const { showActions } = useDialogs();
  const list = useWorkflowList();

  const blankAction = {
    label: t('startBlank'),
    icon: Plus,
    tone: 'primary',
    onPress: () => navigation.navigate(ROUTES.WORKFLOW_FORM),
  };
  const presetActions = listPresets().map(({ key, name, description, icon, tone }) => ({
    label: name,
    description,
    icon,
    tone,
    onPress: () => navigation.navigate(ROUTES.WORKFLOW_FORM, { presetKey: key }),
  }));

  const emptyState = (
    <>
      <EmptyState
        icon={Workflow}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={blankAction}
      />
      <ListGroup title={t('presets.title')}>
        {presetActions.map(({ label, ...itemProps }) => (
          <ListItem key={label} title={label} {...itemProps} />
        ))}
      </ListGroup>
    </>
  );

  const addAction = {
    label: t('add'),
    onPress: () => showActions({ title: t('add'), actions: [blankAction, ...presetActions] }),
  };

  return (
    <Screen title={t('title')} addAction={list.records.length > 0 && addAction}>
      <RecordList
        list={list}
        renderItem={({ item }) => <WorkflowCard workflow={item} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
