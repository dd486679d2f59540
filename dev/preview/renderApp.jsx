import { createRoot } from 'react-dom/client';
import { BackHandler, TextInput } from 'react-native';
import { App } from '../../src/app/App';
import { createBrowserPlatform } from './browserPlatform';
import { suppressClicksAfterSwipes } from './swipeClicks';

// react-native-web lacks the first function, which the bottom sheet calls, and logs an error for
// the second, because a browser has no hardware back button.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
BackHandler.addEventListener = () => ({ remove() {} });

suppressClicksAfterSwipes();

const platform = createBrowserPlatform(import.meta.env.VITE_API_URL);

// Lets a developer or an end-to-end test drive the stand-ins: platform.billing.setOutcome('refused').
window.platform = platform;

createRoot(document.getElementById('root')).render(<App platform={platform} />);
