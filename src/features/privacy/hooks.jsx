import { useNavigation } from '@react-navigation/native';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { Notice, useAction, useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi } from '../../sync/syncHooks';
import { useServerQuery } from '../../sync/useServerQuery';
import { erasePerson, fetchErasures, lookUpPerson, sharePersonExport } from './api';

const POLL_INTERVAL_MS = 3000;

export function useErasures() {
  return useServerQuery({
    queryKey: ['erasures'],
    fetchData: fetchErasures,
    isPersisted: false,
    refetchInterval: ({ state }) =>
      state.data?.some((erasure) => erasure.state === 'running') ? POLL_INTERVAL_MS : false,
  });
}

export function usePersonLookup(personKey) {
  return useServerQuery({
    queryKey: ['person-lookup', personKey],
    fetchData: (api) => lookUpPerson(api, personKey),
    isPersisted: false,
  });
}

/** Returns `[chooseFormat, isExporting]`. */
export function usePersonExport(personKey) {
  const { t } = useTranslation('privacy');
  const api = useApi();
  const { files } = usePlatform();
  const { showActions } = useDialogs();
  const [shareExport, isExporting] = useAction((format) =>
    sharePersonExport(api, files, { ...personKey, format }),
  );

  const actions = Object.entries({ html: FileText, json: FileCode }).map(([format, icon]) => ({
    icon,
    label: t(`export.${format}`),
    description: t(`export.${format}Hint`),
    onPress: () => shareExport(format),
  }));
  return [
    () => showActions({ title: t('export.title'), subtitle: personKey.email, actions }),
    isExporting,
  ];
}

/** Returns `[confirmAndErase, isErasing]` for the person that `lookup` showed. */
export function usePersonErasure(personKey, lookup) {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const api = useApi();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const erasures = useErasures();

  return useAction(async () => {
    const { records, fingerprint } = lookup.data;
    const isConfirmed = await confirmAction({
      title: t('erase.title', { name: records[0]?.title ?? personKey.email }),
      message: t('erase.message'),
      notice: <Notice message={t('erase.notice')} />,
      confirmLabel: t('erase.confirm'),
    });
    if (!isConfirmed) {
      return;
    }

    try {
      const { state } = await erasePerson(api, personKey, fingerprint);
      navigation.goBack();
      showSuccess(t(`erase.${state}`));
      erasures.refresh();
    } catch (error) {
      lookup.refresh();
      throw error;
    }
  });
}
