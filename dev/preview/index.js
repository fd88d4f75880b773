// The browser entry: the phone app with fakes for the modules that need a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { appState } from '../../src/native/appState';
import { crypto } from '../../src/native/crypto';
import { locale } from '../../src/native/locale';
import { network } from '../../src/native/network';
import { PagerView } from '../../testing/PagerView';
import { DateTimePicker } from './fakes/DateTimePicker';
import { documents } from './fakes/documents';
import { localAuthentication } from './fakes/localAuthentication';
import { notifications } from './fakes/notifications';
import { secureStore } from './fakes/secureStore';
import './preview.css';

const previewPlatform = {
  // End-to-end tests set the global, because their server's port is chosen after the build.
  apiUrl: globalThis.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
  appState,
  crypto,
  documents,
  keyValueStore: AsyncStorage,
  localAuthentication,
  locale,
  network,
  notifications,
  secureStore,
  AppSwitcherProtection: () => null,
  DateTimePicker,
  PagerView,
};

registerRootComponent(() => <App platform={previewPlatform} />);
