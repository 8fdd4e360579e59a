import type { Badge } from '@eqt/core/api/quests';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { commit } from '~/lib/data/commit';
import { navigationRef } from '~/lib/routes/ref';
import {
  awaitBadges,
  markShown,
  useCelebrations,
} from '~/lib/quests/celebrations';
import { Celebration } from './celebration';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);
const isHeldBack = (): boolean =>
  navigationRef.isReady() &&
  ['Record', 'Share'].includes(navigationRef.getCurrentRoute()?.name ?? '');

/** Celebrates each new badge once. It waits while Record is open, and steps aside for Share. */
export function FinishMoment(): ReactElement | null {
  const { data } = useCelebrations();
  const heldBack = useSyncExternalStore(onNavigation, isHeldBack);
  const [dismissed, setDismissed] = useState<string[]>([]);

  useEffect(() => {
    // If this fails, the next change of data tries again.
    if (data?.unnoted.length) commit(awaitBadges, data.unnoted).catch(() => {});
  }, [data]);

  const [badge, ...queued] =
    data?.due.filter(({ id }) => !dismissed.includes(id)) ?? [];
  if (!badge || heldBack) return null;

  const close = (badges: Badge[]): void => {
    // It closes even when the phone can't store that they were seen.
    setDismissed([...dismissed, ...badges.map(({ id }) => id)]);
    commit(markShown, badges).catch(() => {});
  };
  return (
    <Celebration
      badge={badge}
      onClose={() => close([badge])}
      onSkipRest={queued.length ? () => close([badge, ...queued]) : undefined}
    />
  );
}
