// The speaker, under the real JavaScript of expo-speech and expo-audio.
const freshState = () => ({
  /** What could be heard, as `{ text, ducked }`. */
  heard: [],
  hasVoice: true,
  mode: {},
  active: false,
  players: new Set(),
  listeners: new Map(),
});

const state = (globalThis.speakerState ??= freshState());

const reactNative = () => require('react-native');
const onAndroid = () => reactNative().Platform.OS === 'android';

/** iOS lowers music while the session is active, and Android only while a player plays. */
const isDucking = () =>
  state.active &&
  state.mode.interruptionMode === 'duckOthers' &&
  (!onAndroid() || state.players.size > 0);

/** A locked iPhone is silent without an active session for playback. */
const isAudible = () =>
  onAndroid() ||
  reactNative().AppState.currentState !== 'background' ||
  (state.active && state.mode.playsInSilentMode);

const mockSpeech = {
  listenerCount: event => Number(state.listeners.has(event)),
  addListener: (event, listener) => void state.listeners.set(event, listener),
  removeAllListeners: event => void state.listeners.delete(event),
  stop: async () => {},
  async speak(id, text) {
    // It takes time, so a runtime that ends first says nothing.
    const listeners = state.listeners;
    await new Promise(resolve => setTimeout(resolve, 5));
    if (listeners !== state.listeners) return;
    if (state.hasVoice && isAudible())
      state.heard.push({ text, ducked: isDucking() });
    const event = state.hasVoice ? 'speakingDone' : 'speakingError';
    listeners.get(`Exponent.${event}`)?.({ id });
  },
};

const mockAudio = {
  setAudioModeAsync: async mode => void (state.mode = mode),
  setIsAudioActiveAsync: async active => void (state.active = active),
  AudioPlayer: class {
    play = () => void state.players.add(this);
    pause = () => void state.players.delete(this);
    remove() {}
    release() {}
  },
  AudioRecorder: class {},
};

jest.mock('expo-speech/build/ExponentSpeech', () => ({
  __esModule: true,
  default: mockSpeech,
}));
jest.mock('../../../node_modules/expo-audio/build/AudioModule', () => ({
  __esModule: true,
  default: mockAudio,
}));

const speaker = Object.assign(state, {
  words: () => state.heard.map(({ text }) => text),
  isDucking,
  endRuntime: () => void (state.listeners = new Map()),
  wipe: () => void Object.assign(state, freshState()),
});

module.exports = { speaker };
