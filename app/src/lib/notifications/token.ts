import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { inTurn } from '~/util/turns';

const KEY = 'pushToken';

/** With no push vendor, the token only has to tell this installation from the athlete's others. */
export const installationToken = inTurn(async (): Promise<string> => {
  const known = await AsyncStorage.getItem(KEY);
  if (known) return known;
  const token = randomUUID();
  await AsyncStorage.setItem(KEY, token);
  return token;
});
