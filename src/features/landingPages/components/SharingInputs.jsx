import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { ImageField } from '../../../core/content/ImageField';
import { PublicImage } from '../../../core/content/PublicImage';
import {
  Card,
  Column,
  Row,
  SectionTitle,
  spacing,
  TextField,
  Typography,
} from '../../../design-system';
import { getSharingValues } from '../pageSharing';

function SharingPreview({ form }) {
  const { t } = useTranslation('landingPages');
  const { name: workspaceName, brand } = useProfile().workspace;
  const values = useWatch({ control: form.control });
  const { description, imageUrl } = getSharingValues(values);

  return (
    <Card style={styles.card}>
      {Boolean(imageUrl) && <PublicImage url={imageUrl} resizeMode="cover" style={styles.image} />}
      <Row gap="md" style={styles.caption}>
        {!imageUrl && Boolean(brand?.logoUrl) && (
          <PublicImage url={brand.logoUrl} style={styles.logo} />
        )}
        <Column fill gap="xxs">
          <Typography variant="caption" color="textTertiary" numberOfLines={1}>
            {workspaceName}
          </Typography>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {values.title.trim() || t('sharing.untitled')}
          </Typography>
          {Boolean(description) && (
            <Typography variant="caption" color="textSecondary" numberOfLines={2}>
              {description}
            </Typography>
          )}
        </Column>
      </Row>
    </Card>
  );
}

export function SharingInputs({ form }) {
  const { t } = useTranslation('landingPages');

  return (
    <>
      <SectionTitle title={t('sharing.title')} />
      <ImageField
        form={form}
        name="shareImageUrl"
        label={t('sharing.preview')}
        hint={t('sharing.imageHint')}
        preview={<SharingPreview form={form} />}
      />
      <TextField
        form={form}
        name="shareDescription"
        label={t('fields.shareDescription')}
        hint={t('sharing.descriptionHint')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  image: { borderRadius: 0 },
  caption: { padding: spacing.md },
  logo: { width: 64, aspectRatio: 1 },
});
