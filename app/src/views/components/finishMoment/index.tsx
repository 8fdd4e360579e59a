import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useLocal } from '~/hooks/useLocal';
import { commit } from '~/lib/data/commit';
import { navigationRef } from '~/lib/nav/ref';
import {
  awaitBadges,
  celebrations,
  markShown,
} from '~/lib/quests/celebrations';
import { Celebration } from './celebration';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);
const isRecordOpen = (): boolean =>
  navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Record';

/** Celebrates each new badge once, and waits while Record is open. */
export function FinishMoment(): ReactElement | null {
  const { data } = useLocal(celebrations);
  const recordOpen = useSyncExternalStore(onNavigation, isRecordOpen);
  const [dismissed, setDismissed] = useState<string[]>([]);

  useEffect(() => {
    // If this fails, the next change of data tries again.
    if (data?.unnoted.length) commit(awaitBadges, data.unnoted).catch(() => {});
  }, [data]);

  const [badge, ...queued] =
    data?.due.filter(({ id }) => !dismissed.includes(id)) ?? [];
  if (!badge || recordOpen) return null;

  const close = (): void => {
    // It closes even when the phone can't store that it was seen.
    setDismissed([...dismissed, badge.id]);
    commit(markShown, badge).catch(() => {});
  };
  return <Celebration badge={badge} more={queued.length > 0} onClose={close} />;
}
