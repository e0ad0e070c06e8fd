import AsyncStorage from '@react-native-async-storage/async-storage';
import { FLAG_KEYS, type FlagStorage } from '../flagStorage';

export const deviceFlagStorage: FlagStorage = {
  getFlag: async (key) => (await AsyncStorage.getItem(key)) === 'true',
  setFlag: (key, value) => AsyncStorage.setItem(key, String(value)),
  clearFlags: () => AsyncStorage.multiRemove(FLAG_KEYS),
};
