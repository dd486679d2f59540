import Check from 'lucide-react-native/icons/check';
import ImageUp from 'lucide-react-native/icons/image-up';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { buildRequiredTextRule } from '../../../api/validation';
import {
  ListGroup,
  ListItem,
  MetricsShimmer,
  radii,
  Row,
  Screen,
  ScrollContent,
  sizes,
  spacing,
  Touchable,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useApi, useIsOffline } from '../../../sync/syncHooks';
import { updateWorkspace } from '../../workspaces/api';
import { BrandPreview } from '../components/BrandPreview';
import { EmailBrandPreview } from '../components/EmailBrandPreview';
import COLOR_BY_NAME from '../presetColors.json';

const LOGO_MIME_TYPES = ['image/png', 'image/jpeg', 'image/webp'];

/** Each choice is saved at once, so that the preview shows the colors that the server derives. */
function useBrandActions() {
  const { t } = useTranslation('brand');
  const { id, brand } = useProfile().workspace;
  const session = useSession();
  const api = useApi();
  const { files } = usePlatform();
  const { promptText } = useDialogs();
  const { showSuccess } = useFeedback();

  const [saveBrand, isSaving] = useAction(async (changes) => {
    await updateWorkspace(api, id, changes);
    await session.reloadProfile();
    showSuccess(t('saved'));
  });

  const [chooseLogo, isUploading] = useAction(async () => {
    const file = await files.pickFile({ mimeTypes: LOGO_MIME_TYPES });
    if (file) {
      const upload = await api.uploadForm('/attachments', { file: file.formDataValue });
      await saveBrand({ logoId: upload.id });
    }
  });

  async function enterColor() {
    const brandColor = await promptText({
      title: t('color.custom'),
      label: t('color.code'),
      kind: 'verbatim',
      initialText: brand.color,
      rule: buildRequiredTextRule('BrandColor', 'brand:color.invalid').trim(),
      confirmLabel: t('actions.save'),
    });
    if (brandColor) {
      await saveBrand({ brandColor: brandColor.toUpperCase() });
    }
  }

  return { saveBrand, chooseLogo, enterColor, isBusy: isSaving || isUploading };
}

function BrandSettings({ brand }) {
  const { t } = useTranslation('brand');
  const { saveBrand, chooseLogo, enterColor, isBusy } = useBrandActions();
  const disabled = useIsOffline() || isBusy;

  return (
    <>
      <EmailBrandPreview brand={brand} />
      <ListGroup title={t('logo.title')}>
        <ListItem
          icon={ImageUp}
          title={t(brand.logoUrl ? 'logo.replace' : 'logo.add')}
          description={t('logo.hint')}
          disabled={disabled}
          onPress={chooseLogo}
        />
        {Boolean(brand.logoUrl) && (
          <ListItem
            icon={Trash}
            tone="danger"
            title={t('logo.remove')}
            disabled={disabled}
            onPress={() => saveBrand({ logoId: null })}
          />
        )}
      </ListGroup>
      <ListGroup title={t('color.title')}>
        <Row wrap role="radiogroup" aria-label={t('color.title')} style={styles.swatches}>
          {Object.entries(COLOR_BY_NAME).map(([name, brandColor]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`color.names.${name}`)}
              aria-checked={brandColor === brand.color}
              disabled={disabled}
              onPress={() => saveBrand({ brandColor })}
              style={styles.swatchButton}
            >
              <View style={[styles.swatch, { backgroundColor: brandColor }]}>
                {brandColor === brand.color && <Check size={20} color={brand.onColor} />}
              </View>
            </Touchable>
          ))}
        </Row>
        <ListItem
          icon={Palette}
          title={t('color.custom')}
          description={t('color.hint', { color: brand.color })}
          disabled={disabled}
          onPress={enterColor}
        />
      </ListGroup>
      <BrandPreview brand={brand} />
    </>
  );
}

export function BrandScreen() {
  const { t } = useTranslation('brand');
  const { brand } = useProfile().workspace;

  return (
    <Screen title={t('title')} subtitle={t('description')}>
      <ScrollContent>
        <OfflineNotice />
        {brand ? <BrandSettings brand={brand} /> : <MetricsShimmer />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  swatches: { gap: 0, justifyContent: 'space-around', padding: spacing.sm },
  swatchButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
