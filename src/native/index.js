import AsyncStorage from '@react-native-async-storage/async-storage';
import PagerView from 'react-native-pager-view';

import { appState } from './appState';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { documents } from './documents';
import { localAuthentication } from './localAuthentication';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { secureStore } from './secureStore';

export const nativePlatform = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appState,
  crypto,
  documents,
  keyValueStore: AsyncStorage,
  localAuthentication,
  locale,
  network,
  notifications,
  secureStore,
  DateTimePicker,
  PagerView,
};
