import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Button, HtmlPreview, Screen } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { EmailPreviewHeader } from '../../templates/components/EmailPreviewHeader';
import { useCampaignPreview } from '../hooks';
import { useTestSend } from '../sendHooks';

/** Takes the route parameters `subject` and `body`, so that it also shows unsaved text. */
export function CampaignPreviewScreen({ route }) {
  const { t } = useTranslation('campaigns');
  const canEdit = usePermission('marketing.edit');
  const query = useCampaignPreview(route.params);
  const [sendTest, isSendingTest] = useTestSend();

  const footer = (
    <>
      <OfflineNotice message={t('send.offline')} />
      <Button
        icon={MailCheck}
        label={t('test.action')}
        isLoading={isSendingTest}
        disabled={query.isOffline}
        onPress={() => sendTest(route.params)}
      />
    </>
  );

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')} footer={canEdit && footer}>
      {query.data && <EmailPreviewHeader subject={query.data.subject || t('noSubject')} />}
      <HtmlPreview query={query} label={t('preview.label')} />
    </Screen>
  );
}
