import type { Profile } from '@eqt/core/api/accounts';
import { contract } from '@eqt/core/api/contract/index';
import { placeQuerySchema, type Place } from '@eqt/core/api/places';
import { handBackSchema, type Changes } from '@eqt/core/api/sync';
import { challengeTemplates } from '@eqt/core/catalogue/challenges';
import { withCourse } from '@eqt/core/catalogue/courses';
import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { applyChange } from '@eqt/core/changes/apply';
import { ATHLETE_CHANGES, type Change } from '@eqt/core/changes/change';
import { editMade, stampAfter, takeLater } from '@eqt/core/edits';
import { toInstant } from '@eqt/core/time';
import type { Context, Handler } from './context';
import { arrayStore } from './store';

const PAGE = 500;

const PLACES: Place[] = [
  { name: 'Bergen', lat: 60.39, lon: 5.32, population: 213_585 },
  { name: 'Trondheim', lat: 63.43, lon: 10.4, population: 147_139 },
  { name: 'Tromsø', lat: 69.65, lon: 18.96, population: 52_436 },
].map(place => ({ ...place, region: 'Norway', startOf: null }));

async function apply(
  { account, now }: Context,
  change: Change,
): Promise<unknown> {
  const store = arrayStore(account);
  const setting = { store, userId: account.profile.id, now, checksDates: true };
  return (await applyChange(setting, change)).result;
}

const changeRoutes = ATHLETE_CHANGES.map((type): [string, Handler] => {
  const { route, input } = contract[type];
  return [
    route.replace(/^\w+/, method => method.toUpperCase()),
    context => {
      const { query, body, id } = context;
      const fields = input.parse({ ...query, ...(body as object), id });
      return apply(context, { ...fields, type } as Change);
    },
  ];
});

async function changes(context: Context): Promise<Changes> {
  await apply(context, { type: 'passTime' });
  const { account, query, now } = context;
  const from = Number(query.cursor ?? 0);
  const to = Math.min(from + PAGE, account.log.length);
  const page = new Set(account.log.slice(from, to));
  const changed = <Row extends object>(rows: Row[]): Row[] =>
    rows.filter(row => page.has(row));
  const { profile, notificationPrefs, stravaLink, friendships } = account;
  return {
    activities: changed(account.activities),
    quests: changed(account.quests),
    enrollments: changed(account.enrollments),
    attempts: changed(account.attempts),
    badges: changed(account.badges),
    ...{ profile, notificationPrefs, stravaLink, friendships },
    friendsDigest: '',
    epoch: 'memory',
    cursor: String(to),
    more: to < account.log.length,
    now: toInstant(now),
  };
}

function editSettings<Fields extends object>(
  profile: Profile,
  row: Fields,
  { at, ...edit }: Partial<Fields> & { at?: string },
  now: number,
): Fields {
  const { fields, editedAt } = takeLater(
    { fields: row, editedAt: profile.editedAt },
    editMade(edit as Partial<Fields>, at ?? stampAfter(profile.editedAt, now)),
  );
  Object.assign(row, fields);
  profile.editedAt = editedAt;
  return row;
}

export const signedInRoutes: Record<string, Handler> = {
  ...Object.fromEntries(changeRoutes),
  'GET /sync': changes,
  'POST /sync/hand-back': context =>
    apply(context, {
      type: 'handBack',
      ...handBackSchema.parse(context.body),
      restoredAt: context.now,
    }),
  'GET /quests': ({ account }) => ({
    quests: [...catalogueQuests.map(withCourse), ...account.quests],
    challengeTemplates,
  }),
  'GET /places': ({ query }) => {
    const typed = placeQuerySchema.parse(query).q.toLowerCase();
    return {
      places: PLACES.filter(place =>
        place.name.toLowerCase().startsWith(typed),
      ),
      attribution: 'Fixed places',
    };
  },
  'POST /auth/sign-out': ({ account }) => {
    account.token = null;
  },
  'PATCH /profile': ({ account: { profile }, body, now }) => {
    const edit = contract.editProfile.input.parse(body);
    profile.onboarded ||= !!edit.displayName;
    return editSettings(profile, profile, edit, now);
  },
  'PATCH /notification-prefs': ({ account, body, now }) => {
    const edit = contract.editNotificationPrefs.input.parse(body);
    return editSettings(account.profile, account.notificationPrefs, edit, now);
  },
};
