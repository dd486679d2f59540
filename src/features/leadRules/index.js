import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import * as ROUTES from '../../core/routes';
import { describeRoutingCondition, describeScoringCondition } from '../leads/ruleConditions';
import { RoutingRuleFormScreen } from './screens/RoutingRuleFormScreen';
import { RoutingRulesScreen } from './screens/RoutingRulesScreen';
import { ScoringRuleFormScreen } from './screens/ScoringRuleFormScreen';
import { ScoringRulesScreen } from './screens/ScoringRulesScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const leadRulesFeature = {
  name: 'leadRules',
  strings,
  screens: [
    { name: ROUTES.SCORING_RULES, component: ScoringRulesScreen, permission },
    { name: ROUTES.SCORING_RULE_FORM, component: ScoringRuleFormScreen, permission, isForm: true },
    { name: ROUTES.ROUTING_RULES, component: RoutingRulesScreen, permission },
    { name: ROUTES.ROUTING_RULE_FORM, component: RoutingRuleFormScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.SCORING_RULES,
      labelKey: 'leadRules:scoring.title',
      descriptionKey: 'leadRules:scoring.description',
      icon: Gauge,
      permission,
    },
    {
      section: 'settings',
      screen: ROUTES.ROUTING_RULES,
      labelKey: 'leadRules:routing.title',
      descriptionKey: 'leadRules:routing.description',
      icon: Route,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'scoring-rules',
      parentType: 'scoring_rule',
      labelKey: 'leadRules:scoring.rule',
      fieldsKey: 'leadRules:fields',
      icon: Gauge,
      getTitle: (rule, customFields = []) => describeScoringCondition(rule, customFields),
      formScreen: ROUTES.SCORING_RULE_FORM,
    },
    {
      entity: 'routing-rules',
      parentType: 'routing_rule',
      labelKey: 'leadRules:routing.rule',
      fieldsKey: 'leadRules:fields',
      icon: Route,
      getTitle: (rule, customFields = []) => describeRoutingCondition(rule, customFields),
      formScreen: ROUTES.ROUTING_RULE_FORM,
    },
  ],
};
