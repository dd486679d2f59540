import Route from 'lucide-react-native/icons/route';
import * as ROUTES from '../../../core/routes';
import { useRecordReordering } from '../../../sync/useRecordReordering';
import { RoutingRuleRow } from '../components/RoutingRuleRow';
import { RuleListScreen } from '../components/RuleListScreen';
import { useRoutingRuleList } from '../hooks';

export function RoutingRulesScreen() {
  const list = useRoutingRuleList();
  const moveRule = useRecordReordering('routing-rules', list.records);

  return (
    <RuleListScreen
      kind="routing"
      icon={Route}
      list={list}
      formScreen={ROUTES.ROUTING_RULE_FORM}
      renderItem={({ index }) => (
        <RoutingRuleRow rules={list.records} index={index} onMove={moveRule} />
      )}
    />
  );
}
