import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import MaskedView from '@react-native-masked-view/masked-view';
import LinearGradient from 'react-native-linear-gradient';
import PagerView from 'react-native-pager-view';

import { startBackgroundSync } from './backgroundSync';
import { readApiUrl, readLegalUrls } from './buildConfig';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { deviceLock } from './deviceLock';
import { getDeviceName } from './deviceName';
import { pickFile } from './documentPicker';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { keychain } from './keychain';
import { links } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { pendingFiles } from './pendingFiles';
import { pickPhotos, takePhoto } from './photoPicker';
import { shareDownload, shareLink, shareText, shareViewImage } from './sharing';
import { createStoreBilling } from './storeBilling';

/**
 * Builds the phone's platform object. Call it once, outside React, because it registers the
 * handlers for background events. The debug entry passes its own addresses and `billing`.
 */
export function createPlatform({
  apiUrl = readApiUrl(),
  legalUrls = readLegalUrls(),
  billing = createStoreBilling(),
} = {}) {
  const storage = createAsyncStorage('tercet');

  return {
    apiUrl,
    legalUrls,
    deviceName: getDeviceName(),
    storage,
    keychain,
    deviceLock,
    network: createNetwork(),
    haptics,
    clipboard,
    links,
    notifications: createNotifications(storage),
    backgroundSync: { startBackgroundSync },
    files: {
      pickFile,
      pickPhotos,
      takePhoto,
      shareDownload,
      shareViewImage,
      shareLink,
      shareText,
    },
    pendingFiles,
    billing,
    components: { PagerView, LinearGradient, MaskedView, HtmlView, DateTimePicker },
  };
}
