import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import App from './app/App';
import { keepOffline } from './app/launch/keepOffline';

// The launch gate hides the splash once the fonts and the saved data are in.
preventAutoHideAsync();
registerRootComponent(App);
keepOffline();
