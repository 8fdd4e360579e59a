import { SECOND_MS } from '@eqt/core/time';
import { speak, stop } from 'expo-speech';
import i18next from 'i18next';

/** Android's engine falls silent, with no event, once the app's window has been closed. */
const LONGEST_MS = 30 * SECOND_MS;

/** Resolves when the words have been spoken, and rejects if the device can't speak. */
export function utter(text: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => stop().then(resolve, reject), LONGEST_MS);
    speak(text, {
      language: i18next.language,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  }).finally(() => clearTimeout(timer));
}
