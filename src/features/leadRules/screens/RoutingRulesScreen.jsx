import Route from 'lucide-react-native/icons/route';
import { useAction } from '../../../design-system';
import { RoutingRuleRow } from '../components/RoutingRuleRow';
import { RuleListScreen } from '../components/RuleListScreen';
import { useRoutingRuleList, useRoutingRuleReordering } from '../hooks';

export function RoutingRulesScreen() {
  const list = useRoutingRuleList();
  const [moveRule] = useAction(useRoutingRuleReordering(list.records));

  return (
    <RuleListScreen
      kind="routing"
      icon={Route}
      list={list}
      formScreen="RoutingRuleForm"
      renderItem={({ index }) => (
        <RoutingRuleRow rules={list.records} index={index} onMove={moveRule} />
      )}
    />
  );
}
