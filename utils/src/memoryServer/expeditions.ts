import { expeditionInputSchema } from '@eqt/core/api/expeditions';
import { placeQuerySchema, type Place } from '@eqt/core/api/places';
import { planExpedition } from '@eqt/core/expeditions/plan';
import type { Handler } from './context';
import { put } from './tables';

const PLACES: Place[] = [
  { name: 'Bergen', lat: 60.39, lon: 5.32, population: 213_585 },
  { name: 'Trondheim', lat: 63.43, lon: 10.4, population: 147_139 },
  { name: 'Tromsø', lat: 69.65, lon: 18.96, population: 52_436 },
].map(place => ({ ...place, region: 'Norway', startOf: null }));

export const expeditionRoutes: Record<string, Handler> = {
  'GET /places': ({ query }) => {
    const typed = placeQuerySchema.parse(query).q.toLowerCase();
    return {
      places: PLACES.filter(place =>
        place.name.toLowerCase().startsWith(typed),
      ),
      attribution: 'Fixed places',
    };
  },
  'PUT /expeditions/:id': ({ account, id, body, now }) => {
    const expedition = planExpedition(
      id,
      account.profile.id,
      expeditionInputSchema.parse(body),
      now,
    );
    if (!account.quests.some(quest => quest.id === id)) {
      put(account, 'quests', expedition.quest);
      put(account, 'enrollments', expedition.enrollment);
    }
    return expedition;
  },
};
