import AsyncStorage from '@react-native-async-storage/async-storage';
import PagerView from 'react-native-pager-view';

import { resolveApiUrl } from './apiUrl';
import { appState } from './appState';
import { AppSwitcherProtection } from './AppSwitcherProtection';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { localAuthentication } from './localAuthentication';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

export const nativePlatform = {
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, { isDevelopment: __DEV__ }),
  appState,
  crypto,
  documents,
  keyValueStore: AsyncStorage,
  localAuthentication,
  locale,
  network,
  notifications,
  secureStore,
  AppSwitcherProtection,
  DateTimePicker,
  PagerView,
};
