import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, Appearance, BackHandler, TextInput } from 'react-native';
import { App } from '../../src/app/App';
import { navigationRef } from '../../src/navigation/RootNavigator';
import { createBrowserPlatform } from './browserPlatform';
import { suppressClicksAfterSwipes } from './swipeClicks';

// react-native-web lacks these functions.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
AccessibilityInfo.sendAccessibilityEvent = () => {};
Appearance.setColorScheme = () => {};
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// It logs an error for this one, because a browser has no hardware back button.
BackHandler.addEventListener = () => ({ remove() {} });

suppressClicksAfterSwipes();

const platform = createBrowserPlatform(import.meta.env.VITE_API_URL);

// Lets a developer or an end-to-end test drive the stand-ins: platform.billing.setOutcome('refused').
window.platform = platform;

// Opens any screen directly: navigationRef.navigate('Workflows').
window.navigationRef = navigationRef;

createRoot(document.getElementById('root')).render(<App platform={platform} />);
