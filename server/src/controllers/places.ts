import { placeListSchema, placeQuerySchema } from '@eqt/core/api/places';
import { signedInEndpoints } from '../express/factories';
import { ATTRIBUTION } from '../lib/places/gazetteer';
import { searchPlaces } from '../lib/places/search';

export const getPlaces = signedInEndpoints.build({
  shortDescription: "Search towns and the races' starts",
  input: placeQuerySchema,
  output: placeListSchema,
  handler: async ({ input }) => ({
    places: await searchPlaces(input.q),
    attribution: ATTRIBUTION,
  }),
});
