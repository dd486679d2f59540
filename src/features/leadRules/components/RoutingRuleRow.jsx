import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  IconButton,
  radii,
  spacing,
  SyncMarker,
  Touchable,
  Typography,
} from '../../../design-system';
import { useCustomFields } from '../../customFields/hooks';
import { describeRoutingCondition } from '../../leads/ruleConditions';
import { SALES_ROLES, useMemberOptions } from '../../members/hooks';
import { describeRoutingAction, findRoutingWarning } from '../routingRules';
import { RuleSentence } from './RuleSentence';

export function RoutingRuleRow({ rules, index, onMove }) {
  const { t } = useTranslation('leadRules');
  const navigation = useNavigation();
  const customFields = useCustomFields('leads');
  const ownerOptions = useMemberOptions(SALES_ROLES);

  const rule = rules[index];
  const condition = describeRoutingCondition(rule, customFields);
  const warning = findRoutingWarning(rules, index, ownerOptions);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RoutingRuleForm', { id: rule.id })}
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
          <IconButton
            icon={ArrowUp}
            iconSize={18}
            label={t('routing.moveUp', { condition })}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            iconSize={18}
            label={t('routing.moveDown', { condition })}
            disabled={index === rules.length - 1}
            onPress={() => onMove(index, index + 1)}
          />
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
