import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../core/routes';

/** @param {string} [stageId] The stage in which the new opportunity starts. */
export function useAddOpportunityAction(stageId) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();

  return {
    label: t('add'),
    icon: Plus,
    onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_FORM, { stageId }),
  };
}
