import { MINUTE_MS } from '@eqt/core/time';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useProfile } from '~/util/hooks/useProfile';
import { useAppState } from '~/store';
import { database } from '../db';
import { gateway } from './gateway';
import { openLiveConnection } from './live';
import { openPush } from './open';
import { usePrefs } from './prefs';
import { forgetSchedule, updateSchedule } from './schedule';
import { signedInProfile } from './signedIn';
import { wakeInBackground } from './task';
import { useInFront } from './useInFront';

/** No screen waits on this work, and its next turn tries again. */
const unattended = (work: Promise<void>): void => void work.catch(console.warn);

const reschedule = (): void => unattended(updateSchedule());

/** Delivers the signed-in athlete's notifications, and opens their screens. */
export function useNotifications(): void {
  const { id, units } = useProfile();
  const inFront = useInFront();
  const reachable = useAppState(
    state => state.connection.trouble?.reachable ?? true,
  );
  const prefs = usePrefs().data;
  const anyOn = prefs && Object.values(prefs).includes(true);

  useEffect(() => gateway.onOpen(openPush), []);

  // A phone that records all day in a pocket must not keep its radio awake too.
  const listening = inFront || Platform.OS === 'web';
  // Starting afresh when the server is back cuts the back-off short.
  useEffect(
    () => (listening ? openLiveConnection(id) : undefined),
    [id, listening, reachable],
  );

  useEffect(() => {
    if (inFront) forgetSchedule();
    reschedule();
    const timer = setInterval(reschedule, MINUTE_MS);
    const stop = database.onChange(reschedule);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [units, inFront]);

  useEffect(() => {
    if (anyOn !== undefined) unattended(wakeInBackground(anyOn));
  }, [anyOn]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it merely closes its window.
      if (signedInProfile()) return;
      reschedule();
      unattended(wakeInBackground(false));
    },
    [],
  );
}
