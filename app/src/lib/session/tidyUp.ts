import { MINUTE_MS } from '@eqt/core/time';
import { useEffect } from 'react';
import { persistor, store, useAppState } from '~/store';
import { tokenWithdrawn } from '~/store/leaving';
import { inTurn } from '~/util/turns';
import { sendTo } from '../api/client';
import { createApi } from '../api/typed';
import { onNetworkChangeInFront } from '../network';
import { eraseAccount } from './erase';

export const finishErasing = inTurn(async (): Promise<void> => {
  for (const accountId of store.getState().leaving.toErase) {
    // From here on, a kill leaves the rest to the next launch.
    await persistor.flush();
    await eraseAccount(accountId);
    await persistor.flush();
  }
});

const withdrawTokens = inTurn(() =>
  Promise.allSettled(
    store.getState().leaving.dropped.map(async ({ server, tokenSha256 }) => {
      await createApi(sendTo(server))('endSession', { tokenSha256 });
      store.dispatch(tokenWithdrawn(tokenSha256));
    }),
  ),
);

/** Does what is owed to athletes who have left. What fails is tried again the next time. */
export async function tidyUp(): Promise<void> {
  await Promise.all([finishErasing().catch(console.warn), withdrawTokens()]);
}

export function useTidyUp(): void {
  const leaving = useAppState(state => state.leaving);
  useEffect(() => {
    if (!leaving.toErase.length && !leaving.dropped.length) return;
    void tidyUp();
    const timer = setInterval(tidyUp, MINUTE_MS);
    const stop = onNetworkChangeInFront(tidyUp);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [leaving]);
}
