import { dailyHistory } from '@eqt/utils/bench/support/questHistory';
import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { eraseRows, removeRows, storeRows } from '~/lib/data/storage';
import { read, transact } from '~/lib/db';
import { searchTitles, wordsIn } from '~/lib/history/search';
import { navigationRef } from '~/lib/routes/ref';
import { activity, putElsewhere } from './quests/history';
import { openApp, press, signUp, user } from './support/app';

const on = (year, month, day, hour = 9) =>
  new Date(year, month - 1, day, hour).getTime();

async function openHistory(profile) {
  const account = await signUp(profile);
  for (const fields of [
    activity(10, on(2021, 3, 1, 0), { title: 'Crête du Jura' }),
    activity(90, on(2021, 3, 31, 23), { title: 'Jura loop', sport: 'ride' }),
    activity(21, on(2021, 4, 1, 0), { title: 'Long Sunday' }),
    activity(5, on(2024, 7, 4), { title: 'Parkrun' }),
  ])
    await putElsewhere(account, 'activities', fields);
  await openApp('History');
  await screen.findByTestId('history');
}

const TITLES = /^(Crête du Jura|Jura loop|Long Sunday|Parkrun)$/;
const lists = (...titles) =>
  waitFor(() =>
    expect(
      screen.queryAllByText(TITLES).map(text => text.props.children),
    ).toEqual(titles),
  );
const shows = async text =>
  expect((await screen.findAllByText(text))[0]).toBeVisible();

test('months have their totals, which follow the sport, and rows label their figures', async () => {
  await openHistory();
  await shows('100 km · 2 h · 200 m climb');
  await shows('Thu 1 · 1 h · 2:51 /km · 100 m climb');
  await press('Ride', 'radio');
  await lists('Jura loop');
  await shows('90.0 km · 1 h · 100 m climb');
});

test('a search ignores case and accents, joins the sport, and stays after Back', async () => {
  await openHistory({ units: 'mi' });
  await shows('62 mi · 2 h · 656 ft climb');
  await user.type(screen.getByLabelText('Search by title'), 'JUR');
  await lists('Jura loop', 'Crête du Jura');
  await user.type(screen.getByLabelText('Search by title'), ' crete');
  await lists('Crête du Jura');

  await user.press(screen.getByText('Crête du Jura'));
  expect(navigationRef.getCurrentRoute().name).toBe('Activity');
  await act(async () => navigationRef.goBack());
  await lists('Crête du Jura');

  await press('Ride', 'radio');
  await shows('No activity matches');
  await press('Show all');
  await lists('Parkrun', 'Long Sunday', 'Jura loop', 'Crête du Jura');
});

test('the list jumps to a year or a month, and back', async () => {
  await openHistory();
  await press('Month');
  await press('2021', 'radio');
  await lists('Long Sunday', 'Jura loop', 'Crête du Jura');
  expect(screen.getByRole('button', { name: 'May 2021' })).toBeDisabled();
  await press('March 2021');
  await lists('Jura loop', 'Crête du Jura');
  await press('Back to the latest');
  await lists('Parkrun', 'Long Sunday', 'Jura loop', 'Crête du Jura');
});

test.each([
  ['Łódź–Warszawa, day 2', 'lodz warsz 2'],
  ['朝の富士山ラン', '富士'],
  ['🏔️Summit (50% off_road)', 'summit 🏔 road'],
  ['Эльбрус', 'эльб'],
])('"%s" has words that begin with those of "%s"', (title, typed) => {
  for (const word of wordsIn(typed))
    expect(wordsIn(title).some(each => each.startsWith(word))).toBe(true);
});

test('a search finds exactly what is stored, page by page, after any writes', async () => {
  const [ada, bo] = [crypto.randomUUID(), crypto.randomUUID()];
  const rows = dailyHistory(ada, 12, Date.now());
  const text = fc
    .array(fc.constantFrom('hill', 'Hills', 'hi', 'Col', 'côte', "'%"), {
      minLength: 1,
      maxLength: 3,
    })
    .map(words => words.join(' '));
  const write = fc.record({
    at: fc.nat(11),
    gone: fc.constantFrom(false, false, false, true),
    fields: fc.record({
      title: text,
      sport: fc.constantFrom('run', 'ride'),
      startedAt: fc.constantFrom(rows[0].startedAt, rows[1].startedAt),
      duplicateOf: fc.constantFrom(null, null, null, rows[0].id),
    }),
  });
  const round = fc.tuple(fc.array(write), text, fc.constantFrom(null, 'run'));
  await transact(sql =>
    storeRows(sql, bo, 'activity', [{ ...rows[0], title: 'hill Col côte' }]),
  );
  const stored = new Map();
  await fc.assert(
    fc.asyncProperty(round, async ([writes, typed, sport]) => {
      for (const { at, gone, fields } of writes) {
        const row = { ...rows[at], ...fields };
        if (gone) stored.delete(row.id);
        else stored.set(row.id, row);
        await transact(sql =>
          gone
            ? removeRows(sql, ada, 'activity', [row.id])
            : storeRows(sql, ada, 'activity', [row]),
        );
      }
      const words = wordsIn(`${typed} h`);
      const found = [];
      for (let place = [Date.now(), null]; place;) {
        const page = await read(sql =>
          searchTitles(sql, ada, { words, sport }, place, 2),
        );
        found.push(...page.map(([{ id }]) => id));
        place = page[1] && [Date.parse(page[1][0].startedAt), page[1][1]];
      }
      const expected = [...stored.values()].filter(
        row =>
          !row.duplicateOf &&
          row.sport === (sport ?? row.sport) &&
          words.every(word =>
            wordsIn(row.title).some(each => each.startsWith(word)),
          ),
      );
      expect(found.sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
    { seed: 1, numRuns: 60 },
  );

  for (const id of [ada, bo]) await transact(sql => eraseRows(sql, id));
  const left = await read(sql =>
    sql.getAllAsync("SELECT * FROM title_terms WHERE term = 'hi'"),
  );
  expect(left).toEqual([]);
});
