import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import silence from '../../../assets/sounds/silence.wav';
import { inTurn } from '~/util/turns';
import { utter } from './utter';

/**
 * Speaks over lowered music, also on a locked or muted phone. expo-speech claims no audio of its
 * own, and Android lowers music only for a player, so one plays silence meanwhile.
 */
export const say = inTurn(async (text: string): Promise<void> => {
  await setAudioModeAsync({
    interruptionMode: 'duckOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
  await setIsAudioActiveAsync(true);
  const player = createAudioPlayer(silence);
  try {
    player.loop = true;
    player.play();
    await utter(text);
  } finally {
    player.pause();
    player.remove();
    player.release();
    await setIsAudioActiveAsync(false);
  }
});
