import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, layoutStyles, Row } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { listSendErrors } from '../campaignForm';
import { useActivePause } from '../hooks';
import { useStateActions } from '../sendHooks';

const STOPPED_STATES = ['paused', 'failed'];

export const STATES_WITH_FOOTER = ['draft', 'scheduled', ...STOPPED_STATES];

export function CampaignFooter({ campaign }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isSendingPaused = Boolean(useActivePause());
  const { sendAction, unscheduleAction, retryAction } = useStateActions(campaign);
  const { id, state } = campaign;
  const editCampaign = () => navigation.navigate(ROUTES.CAMPAIGN_FORM, { id });

  if (state === 'draft' && listSendErrors(campaign).length > 0) {
    return <Button label={t('plan.continueEditing')} onPress={editCampaign} />;
  }

  const buttonProps = { disabled: isOffline, style: layoutStyles.fill };
  return (
    <>
      <OfflineNotice message={t(state === 'draft' ? 'send.offline' : 'states.needsConnection')} />
      <Row align="stretch">
        {state === 'draft' && (
          <Button
            variant="tonal"
            label={t('actions.edit')}
            onPress={editCampaign}
            style={layoutStyles.fill}
          />
        )}
        {state === 'scheduled' && <Button variant="tonal" {...buttonProps} {...unscheduleAction} />}
        <Button
          {...buttonProps}
          {...(STOPPED_STATES.includes(state) ? retryAction : sendAction)}
          disabled={isOffline || isSendingPaused}
        />
      </Row>
    </>
  );
}
