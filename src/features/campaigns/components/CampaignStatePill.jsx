import { useTranslation } from 'react-i18next';
import { Pill } from '../../../design-system';
import { APPEARANCE_BY_STATE } from '../campaignPresentation';

export function CampaignStatePill({ campaign: { state } }) {
  const { t } = useTranslation('campaigns');
  return <Pill label={t(`campaignStates.${state}`)} {...APPEARANCE_BY_STATE[state]} />;
}
