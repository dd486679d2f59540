export const leadRulesFeature = { name: 'leadRules' };
