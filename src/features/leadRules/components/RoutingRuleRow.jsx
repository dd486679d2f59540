import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAssignableMemberOptions } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  radii,
  ReorderButtons,
  spacing,
  SyncMarker,
  Touchable,
  Typography,
} from '../../../design-system';
import { useCustomFields } from '../../customFields/hooks';
import { describeRoutingCondition } from '../../leads/ruleConditions';
import { describeRoutingAction, findRoutingWarning } from '../routingRules';
import { RuleSentence } from './RuleSentence';

export function RoutingRuleRow({ rules, index, onMove }) {
  const navigation = useNavigation();
  const customFields = useCustomFields('leads');
  const ownerOptions = useAssignableMemberOptions('leads');

  const rule = rules[index];
  const condition = describeRoutingCondition(rule, customFields);
  const warning = findRoutingWarning(rules, index, ownerOptions);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.ROUTING_RULE_FORM, { id: rule.id })}
        style={styles.content}
      >
        <RuleSentence
          badge={{ text: index + 1, tone: warning ? 'warning' : 'primary' }}
          condition={condition}
          action={describeRoutingAction(rule, ownerOptions)}
        />
        {Boolean(warning) && (
          <Typography variant="captionStrong" color="warning">
            {warning}
          </Typography>
        )}
        <SyncMarker record={rule} />
      </Touchable>
      {rules.length > 1 && (
        <View style={styles.moveButtons}>
          <ReorderButtons name={condition} index={index} itemCount={rules.length} onMove={onMove} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  moveButtons: { justifyContent: 'center', paddingRight: spacing.xs },
});
