import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../design-system';
import { useProgressActions } from '../useProgressActions';

export function MoveStageButton({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { chooseStage } = useProgressActions(opportunity);

  return (
    <Chip
      isSelected
      label={t('commands.moveStage')}
      aria-label={t('commands.moveStageOf', { title: opportunity.title })}
      trailingIcon={ArrowRight}
      onPress={chooseStage}
    />
  );
}
