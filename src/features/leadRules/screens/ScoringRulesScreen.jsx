import Gauge from 'lucide-react-native/icons/gauge';
import * as ROUTES from '../../../core/routes';
import { Card, SyncMarker } from '../../../design-system';
import { useCustomFields } from '../../customFields/hooks';
import { describeScoringCondition, formatPoints, getPointsTone } from '../../leads/ruleConditions';
import { RuleListScreen } from '../components/RuleListScreen';
import { RuleSentence } from '../components/RuleSentence';
import { useScoringRuleList } from '../hooks';
import { describeScoringAction } from '../scoringRules';

export function ScoringRulesScreen({ navigation }) {
  const list = useScoringRuleList();
  const customFields = useCustomFields('leads');

  function renderRule({ item: rule }) {
    return (
      <Card gap="sm" onPress={() => navigation.navigate(ROUTES.SCORING_RULE_FORM, { id: rule.id })}>
        <RuleSentence
          badge={{ text: formatPoints(rule.points), tone: getPointsTone(rule.points) }}
          condition={describeScoringCondition(rule, customFields)}
          action={describeScoringAction(rule.points)}
        />
        <SyncMarker record={rule} />
      </Card>
    );
  }

  return (
    <RuleListScreen
      kind="scoring"
      icon={Gauge}
      list={list}
      formScreen={ROUTES.SCORING_RULE_FORM}
      renderItem={renderRule}
    />
  );
}
