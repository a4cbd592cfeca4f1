import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

/** iOS sets no limit. Android and browsers do, and have files beside this one. */
export const recordStorage: KeyValueStorage = AsyncStorage;
