import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {PreferenceStorage} from './preferenceStorage';

export const iosPreferenceStorage: PreferenceStorage =
  createAsyncStorage('preferences');
