import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Row,
  spacing,
  Typography,
  useAction,
  useCopyText,
  ValueText,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';

export function PageAddressCard({ page: { title, url } }) {
  const { t } = useTranslation('landingPages');
  const { files, links } = usePlatform();
  const copyText = useCopyText();
  const [shareUrl] = useAction(() => files.shareLink({ title, url }));
  const [openUrl] = useAction(() => links.openUrl(url));
  const buttonProps = { variant: 'tonal', size: 'compact', style: styles.button };

  return (
    <Card>
      <Column gap="xxs">
        <Typography variant="label" color="textTertiary">
          {t('address.title')}
        </Typography>
        <ValueText value={url} />
      </Column>
      <Row wrap>
        <Button
          {...buttonProps}
          icon={Copy}
          label={t('actions.copy')}
          onPress={() => copyText(url)}
        />
        <Button {...buttonProps} icon={Share} label={t('address.share')} onPress={shareUrl} />
        <Button {...buttonProps} icon={ExternalLink} label={t('address.open')} onPress={openUrl} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
