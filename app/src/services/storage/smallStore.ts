import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { TextStore } from './textStore';

export const smallStore: TextStore = {
  read: key => AsyncStorage.getItem(key),
  write: (key, text) => AsyncStorage.setItem(key, text),
  watch(key, onChange) {
    if (Platform.OS !== 'web') return;
    window.addEventListener('storage', event => {
      if (event.key === key && event.newValue) onChange(event.newValue);
    });
  },
};
