import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { FeaturesContext } from '../../../core/featureRegistry';
import { useDialogs, useFeedback } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { parseAlertLink } from '../../notifications/alertLinks';
import { useNotificationPress } from '../../notifications/hooks';

function findLinkedScreen(features, url) {
  const [, host] = /^tercet:\/\/([^/?#]+)/.exec(url) ?? [];
  return features
    .flatMap((feature) => feature.screens ?? [])
    .find(({ linkHost }) => linkHost && linkHost === host);
}

/** Opens the screen that a tercet:// link names, including the link that launched the app. */
export function DeepLinkHandler() {
  const { links } = usePlatform();
  const features = useContext(FeaturesContext);
  const navigation = useNavigation();
  const { requestSync } = useWorkspaceSync();
  const { showError } = useFeedback();
  const { dismissSheets } = useDialogs();
  const [, setPress] = useNotificationPress();

  useEffect(() => {
    function openLink(url) {
      const press = parseAlertLink(url);
      const screen = findLinkedScreen(features, url);
      if (press) {
        // An alert is emailed while the app is closed, so the cache lacks its record.
        requestSync().then(() => setPress(press));
      } else if (screen) {
        // A link returns from the browser, where the user changed something on the server.
        requestSync();
        dismissSheets();
        navigation.navigate(screen.name, undefined, { pop: true });
      }
    }

    links.getInitialUrl().then((url) => url && openLink(url), showError);
    return links.subscribeToUrls(openLink);
  }, [links, features, navigation, requestSync, dismissSheets, setPress, showError]);

  return null;
}
