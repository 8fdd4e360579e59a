import type { Activity } from '../api/activities';
import { overruledBy } from './choice';
import { bearingOf } from './copy';
import {
  loadAround,
  settleAll,
  type History,
  type Routed,
  type Settleable,
} from './settle';

/** An edit that an answer makes to one activity. */
export type Ruling = Pick<Activity, 'id'> &
  Partial<Pick<Activity, 'choice' | 'sameAs'>>;

/** What the athlete can say about two activities, each as the edits that bring it about. */
export interface Answers<Row> {
  /** For each of the two, in the order given: it counts, and the other doesn't. */
  only: [Ruling[], Ruling[]];
  both: Ruling[];
  /** They are one outing, and the rules pick the copy. */
  same: Ruling[];
  /** Empty if the athlete has said nothing. */
  undo: Ruling[];
  /** The activities around them as they stand, and as they would if both counted. */
  now: Row[];
  withBoth: Row[];
}

const counterId = (row: Settleable): string => row.duplicateOf ?? row.id;

/** What counts for the copy that its question names. */
function askedAbout(row: Settleable, rows: Settleable[]): string | undefined {
  const about = rows.find(({ id }) => id === row.twins?.question?.about);
  return about && counterId(about);
}

const saysSomething = ({ choice, sameAs }: Ruling): number =>
  Number(Boolean(choice ?? sameAs));

/**
 * One edit for each activity that the rulings change. The later ruling wins. Those that only take
 * something back come last, so that no total is too high between two edits, and earns a badge.
 */
function merged(rows: Settleable[], ...rulings: Ruling[]): Ruling[] {
  return rows
    .flatMap(row => {
      const ruled: Partial<Ruling> = Object.assign(
        {},
        ...rulings.filter(({ id }) => id === row.id),
      );
      const { choice, sameAs } = { ...row, ...ruled };
      // A choice that another has overruled is made again, since the newest wins.
      const isRenewed = ruled.choice === 'instead' && row.duplicateOf !== null;
      const edit = {
        ...((choice !== row.choice || isRenewed) && { choice }),
        ...(sameAs !== row.sameAs && { sameAs }),
      };
      return Object.keys(edit).length ? { id: row.id, ...edit } : [];
    })
    .sort((a, b) => saysSomething(b) - saysSomething(a));
}

/** The activities that bear on those of `pair`. */
async function rowsAround<Row extends Settleable>(
  pair: Row[],
  history: History<Row>,
): Promise<Row[]> {
  const spans = pair.map(bearingOf);
  const { rows, groups } = await loadAround(
    {
      from: Math.min(...spans.map(span => span.from)),
      to: Math.max(...spans.map(span => span.to)),
    },
    history,
  );
  const related = groups
    .map(group => group.map(copy => copy.activity.id))
    .filter(ids => pair.some(({ id }) => ids.includes(id)))
    .flat();
  return rows.filter(
    ({ id }) => related.includes(id) || pair.some(own => own.id === id),
  );
}

/** Gives a way to settle `rows` as they would be after some rulings. It reads each route once. */
function trials<Row extends Settleable>(
  rows: Row[],
  history: History<Row>,
): (rulings: Ruling[]) => Promise<Row[]> {
  const routes: Routed[] = [];
  async function loadRoutes(ids: string[]): Promise<Routed[]> {
    const missing = ids.filter(id => !routes.some(route => route.id === id));
    routes.push(...(await history.activities(missing)));
    return routes;
  }
  return rulings =>
    settleAll(
      rows.map(row => ({ ...row, ...rulings.find(({ id }) => id === row.id) })),
      loadRoutes,
    );
}

/** The earlier choices that will be withdrawn as `edits` are made. */
async function withdrawals(
  edits: Ruling[],
  rows: Settleable[],
  { activities }: History<Settleable>,
): Promise<Ruling[]> {
  const edit = edits.find(({ choice }) => choice === 'instead');
  if (!edit) return [];
  const chosen = { ...rows.find(({ id }) => id === edit.id)!, ...edit };
  const around = { outlines: async () => rows, activities };
  return (await overruledBy(chosen, around)).map(id => ({ id, choice: null }));
}

export async function answersFor<Row extends Settleable>(
  [a, b]: [Row, Row],
  history: History<Row>,
): Promise<Answers<Row>> {
  const rows = await rowsAround([a, b], history);
  const settleWith = trials(rows, history);

  /** The first of some ways that brings the result about, or else the last. Each says more than the one before. */
  async function gentlest(
    works: (a: Row, b: Row, after: Row[]) => boolean,
    ...ways: Ruling[][]
  ): Promise<{ edits: Ruling[]; after: Row[] }> {
    const [way = [], ...rest] = ways;
    const edits = merged(rows, ...way);
    const after = await settleWith([
      ...edits,
      ...(await withdrawals(edits, rows, history)),
    ]);
    const find = ({ id }: Row): Row => after.find(row => row.id === id)!;
    return works(find(a), find(b), after) || rest.length === 0
      ? { edits, after }
      : gentlest(works, ...rest);
  }
  const choose = ({ id }: Row, choice: Row['choice']): Ruling => ({
    id,
    choice,
  });

  const unchosen = [choose(a, null), choose(b, null)];
  const [namer, named] = a.sameAs && !b.sameAs ? [b, a] : [a, b];
  const asOne = async (kept?: Row, cleared = unchosen): Promise<Ruling[]> => {
    const way = kept ? [...cleared, choose(kept, 'instead')] : cleared;
    const { edits, after } = await gentlest(
      (a, b) =>
        [a, b].every(row => counterId(row) === (kept?.id ?? counterId(a))),
      way,
      [...way, { id: namer.id, sameAs: named.id }],
    );
    // Joining the two can bring the kept one under a third copy that was chosen earlier.
    const counter = after.find(({ id }) => id === kept?.id)?.duplicateOf;
    const rival = after.find(({ id }) => id === counter);
    return rival?.choice === 'instead'
      ? asOne(kept, [...cleared, choose(rival, null)])
      : edits;
  };

  const [lesser, other] =
    b.duplicateOf || askedAbout(b, rows) === a.id ? [b, a] : [a, b];
  const unnamed = rows
    .filter(
      ({ id, sameAs }) =>
        lesser.duplicateOf && [id, sameAs].includes(lesser.id),
    )
    .map(({ id }) => ({ id, sameAs: null }));
  const both = await gentlest(
    (a, b, after) =>
      !a.duplicateOf &&
      !b.duplicateOf &&
      askedAbout(a, after) !== b.id &&
      askedAbout(b, after) !== a.id,
    [],
    [...unnamed, choose(lesser, 'checked')],
    [...unnamed, choose(lesser, 'both')],
    [...unnamed, choose(lesser, 'both'), choose(other, 'both')],
  );
  return {
    only: [await asOne(a), await asOne(b)],
    both: both.edits,
    same: await asOne(),
    undo: merged(rows, ...unnamed, ...unchosen),
    now: rows,
    withBoth: both.after,
  };
}

/**
 * The ids of the activities that one is paired with: its twins, those in a question with it, and
 * those that would be either had the athlete not said that both count.
 */
export async function partnersOf<Row extends Settleable>(
  own: Row,
  history: History<Row>,
): Promise<string[]> {
  const { rows } = await loadAround(bearingOf(own), history);
  const settleWith = trials(rows, history);
  const versions = [rows];
  for (const { id, choice } of rows) {
    if (choice !== 'both' && choice !== 'checked') continue;
    const version = await settleWith([{ id, choice: null }]);
    const involves = (row: Row): boolean =>
      row.id === id || row.duplicateOf === id;
    versions.push(version.filter(involves));
  }
  const partners = versions.flat().flatMap(row => {
    const other = row.duplicateOf ?? askedAbout(row, rows);
    if (!other) return [];
    return row.id === own.id ? other : other === own.id ? row.id : [];
  });
  return [...new Set(partners)].filter(id => id !== own.id);
}
