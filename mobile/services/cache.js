/** The record cache on phones. Ten years of records are more than AsyncStorage holds on Android. */
import store from 'expo-sqlite/kv-store';
import { openKeyValueCache } from './keyValueCache';

/** The cache of one user on one server. */
export const openCache = (scope) => openKeyValueCache(store, scope);
