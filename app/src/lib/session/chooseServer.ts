import { SECOND_MS } from '@eqt/core/time';
import { t } from 'i18next';
import { store } from '~/store';
import { serverChosen } from '~/store/connection';
import { sendTo } from '../api/client';
import { BUILT_IN_SERVER, serversMeantBy } from '../api/server';
import { createApi } from '../api/typed';

const ANSWER_MS = 10 * SECOND_MS;

/** Takes the address only once one of our servers has answered there. Empty means the build's own. */
export async function chooseServer(typed: string): Promise<void> {
  const candidates = serversMeantBy(typed.trim() || BUILT_IN_SERVER);
  for (const address of candidates) {
    const health = await createApi(sendTo(address))('getHealth', undefined, {
      timeout: ANSWER_MS,
    }).catch(() => null);
    if (!health) continue;
    const server = address === BUILT_IN_SERVER ? undefined : address;
    store.dispatch(serverChosen({ server, features: health.features }));
    return;
  }
  throw new Error(
    t(
      'No Endurance Quest Tracker server answers at {{address}}. Check the address and your connection.',
      { address: candidates[0] },
    ),
  );
}
