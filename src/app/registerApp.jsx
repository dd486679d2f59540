import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { registerHeadlessSync } from '../platform/backgroundSync';
import { clearFileCache } from '../platform/fileCache';
import { App } from './App';
import { runBackgroundSync } from './backgroundSync';

/** Registers the entry points that the native projects start: the UI and the headless sync. */
export function registerApp(platform) {
  function Root() {
    return <App platform={platform} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessSync(() => runBackgroundSync(platform));
  clearFileCache();
}
