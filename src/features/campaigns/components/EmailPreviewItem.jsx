import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ListItem } from '../../../design-system';
import { describeSubject } from '../campaignPresentation';

export function EmailPreviewItem({ campaign: { subject, body } }) {
  const { t } = useTranslation('campaigns');
  const navigation = useNavigation();

  return (
    <ListItem
      icon={Eye}
      tone="neutral"
      title={t('preview.open')}
      description={describeSubject(subject)}
      onPress={() => navigation.navigate(ROUTES.CAMPAIGN_PREVIEW, { subject, body })}
    />
  );
}
