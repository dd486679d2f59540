import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Button,
  Card,
  layoutStyles,
  Row,
  Screen,
  ScrollContent,
  Typography,
  useAction,
  useCopyText,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { FormIntroduction } from '../../auth/components/FormIntroduction';

export function RecoveryCodesStep({ recoveryCodes, onSaved, ...screenProps }) {
  const { t } = useTranslation('security');
  const { email } = useProfile().user;
  const { files } = usePlatform();
  const copyText = useCopyText();

  const title = t('recoveryCodes.documentTitle', { email });
  const text = [title, ...recoveryCodes].join('\n');
  const [shareCodes] = useAction(() => files.shareText({ title, text }));

  return (
    <Screen footer={<Button label={t('recoveryCodes.saved')} onPress={onSaved} />} {...screenProps}>
      <ScrollContent>
        <FormIntroduction title={t('recoveryCodes.title')} message={t('recoveryCodes.message')} />
        <Row>
          <Button
            variant="tonal"
            icon={Copy}
            label={t('recoveryCodes.copy')}
            onPress={() => copyText(text)}
            style={layoutStyles.fill}
          />
          <Button
            variant="tonal"
            icon={Share}
            label={t('recoveryCodes.share')}
            onPress={shareCodes}
            style={layoutStyles.fill}
          />
        </Row>
        <Card gap="sm">
          {recoveryCodes.map((code) => (
            <Typography key={code} selectable variant="amount" align="center">
              {code}
            </Typography>
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
