import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_VENDOR, ListItem } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useAuthorization } from '../hooks';
import { getNetworkName } from '../socialPresentation';

/** Starts a connection. `setup` is undefined until the server has listed the networks. */
export function NetworkRow({ provider, setup }) {
  const { t } = useTranslation('social');
  const isOffline = useIsOffline();
  const [openConsentPage, isOpening] = useAuthorization({ provider });
  const itemProps = { ...APPEARANCE_BY_VENDOR[provider], title: t(`networks.${provider}.title`) };

  if (setup && !setup.isConfigured) {
    const description = t('integrations:notConfigured', { vendor: getNetworkName(provider) });
    return <ListItem {...itemProps} tone="neutral" description={description} />;
  }
  return (
    <ListItem
      {...itemProps}
      description={t(`networks.${provider}.description`)}
      disabled={isOffline || isOpening}
      onPress={openConsentPage}
    />
  );
}
