import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { athletes } from '../src/lib/db/schema/athletes';
import { friendships } from '../src/lib/db/schema/friendships';
import { MAX_FRIENDS } from '../src/lib/friends/requests';
import { ok } from './support/client';
import { ask, befriend } from './support/friends';
import { startTestServer } from './support/server';

let server, ann, bea;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const statesOf = async athlete =>
  (await athlete.pull()).friendships.map(({ state }) => state);

describe('friendships', () => {
  beforeEach(async () => {
    [ann, bea] = await Promise.all([
      server.signUp('Ann'),
      server.signUp('Bea'),
    ]);
  });

  it('show each side the other’s name and tag, and nothing more', async () => {
    const id = await befriend(ann, bea);
    expect((await bea.pull()).friendships).toEqual([
      {
        id,
        requesterId: ann.id,
        addresseeId: bea.id,
        state: 'accepted',
        other: { id: ann.id, displayName: 'Ann', tag: ann.profile.tag },
      },
    ]);
  });

  it('can be answered only by the addressee, and touched by no third athlete', async () => {
    const path = `/friendships/${await ask(ann, bea)}`;
    const cat = await server.signUp('Cat');
    const replies = [
      await ann.put(path, { state: 'accepted' }),
      await ann.put(path, { addresseeId: bea.id, state: 'accepted' }),
      await cat.put(path, { state: 'accepted' }),
      await cat.put(path, { addresseeId: bea.id }),
      await cat.delete(path),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      403, 403, 403, 403, 403,
    ]);
    expect(await statesOf(bea)).toEqual(['pending']);
  });

  it('come of two crossed requests, even at the same moment', async () => {
    await Promise.all([ask(ann, bea), ask(bea, ann)]);
    expect(await statesOf(ann)).toEqual(['accepted']);
  });

  it('can be undone by the id of the request that crossed', async () => {
    await ask(ann, bea);
    await ok(bea.delete(`/friendships/${await ask(bea, ann)}`));
    expect(await statesOf(ann)).toEqual([]);
  });

  it('take every write twice', async () => {
    const path = `/friendships/${await befriend(ann, bea)}`;
    await ok(ann.put(path, { addresseeId: bea.id }));
    await ok(bea.put(path, { state: 'accepted' }));
    expect(await statesOf(ann)).toEqual(['accepted']);
    await ok(ann.delete(path));
    await ok(ann.delete(path));
    expect(
      (await bea.put(path, { state: 'accepted' })).body.error.message,
    ).toMatch(/withdrawn/);
  });

  it('stay declined until someone asks anew', async () => {
    const path = `/friendships/${await ask(ann, bea)}`;
    await ok(bea.put(path, { state: 'declined' }));
    await ok(ann.put(path, { addresseeId: bea.id }));
    expect((await bea.put(path, { state: 'accepted' })).status).toBe(409);
    expect(await statesOf(ann)).toEqual(['declined']);
    await befriend(bea, ann);
    expect(await statesOf(ann)).toEqual(['accepted']);
  });

  it('refuse oneself, nobody and an empty body', async () => {
    const statusOf = async body =>
      (await ann.put(`/friendships/${randomUUID()}`, body)).status;
    expect(await statusOf({ addresseeId: ann.id })).toBe(400);
    expect(await statusOf({ addresseeId: randomUUID() })).toBe(404);
    expect(await statusOf({})).toBe(400);
  });

  it('carry no control codes, even in a name that was stored with them', async () => {
    await befriend(ann, bea);
    const rename = displayName => ann.patch('/profile', { displayName });
    expect((await rename('\u3164\u200b\u2800')).status).toBe(400);
    expect((await ok(rename('Ann\r\n\u202eB\x07'))).displayName).toBe('Ann B');
    await server.services.db
      .update(athletes)
      .set({ displayName: '\u202eAnn\nC' })
      .where(eq(athletes.id, ann.id));
    expect((await bea.pull()).friendships[0].other.displayName).toBe('Ann C');
  });

  it('end with an account, which the friend’s open app hears of', async () => {
    await befriend(ann, bea);
    const { changes } = await ok(bea.get('/notifications'));
    const heard = ok(bea.get(`/notifications?changes=${changes}`));
    await ok(ann.delete('/account'));
    await heard;
    expect((await ok(bea.get('/notifications'))).changes).not.toBe(changes);
    expect(await statesOf(bea)).toEqual([]);
  });

  it('have a limit', async () => {
    const club = Array.from({ length: MAX_FRIENDS }, () => ({
      id: randomUUID(),
      tag: 'X',
      createdAt: server.clock.at(),
    }));
    await server.services.db.insert(athletes).values(club);
    await server.services.db.insert(friendships).values(
      club.map(({ id }) => ({
        id,
        requesterId: id,
        addresseeId: bea.id,
        state: 'accepted',
      })),
    );
    await expect(ask(ann, bea)).rejects.toThrow(/409.*limit/);
  });
});

describe('search', () => {
  const NAMES = [
    'Åsa Ødegård',
    'Åsa Ødegård',
    '100% trail',
    '1000 miler',
    'a_c',
    'abc',
    'back\\slash',
    "O'Neil",
    'Runner #1',
    '山田 太郎',
  ];
  let searcher, named;
  beforeAll(async () => {
    searcher = await server.signUp('Åsa Herself');
    named = await Promise.all(NAMES.map(name => server.signUp(name)));
    await server.signUp();
  });
  const search = async q =>
    (await ok(searcher.get(`/athletes?q=${encodeURIComponent(q)}`))).athletes;

  it.each([
    ['  ODEGARD asa ', ['Åsa Ødegård', 'Åsa Ødegård']],
    ['ås', ['Åsa Ødegård', 'Åsa Ødegård']],
    ['100%', ['100% trail']],
    ['a_', ['a_c']],
    ['back\\', ['back\\slash']],
    ['o’neil', ["O'Neil"]],
    ['runner #1', ['Runner #1']],
    ['山田', ['山田 太郎']],
    ['%%', []],
    ['--', []],
    ["a:* | !b & ('", []],
    ['Athlete', []],
  ])('for %j finds %j', async (q, names) => {
    expect((await search(q)).map(({ displayName }) => displayName)).toEqual(
      names,
    );
  });

  it('tells namesakes apart by their tags', async () => {
    const { id, displayName, tag } = named[1].profile;
    for (const q of [`asa #${tag}`, `#${tag.toUpperCase()}`])
      expect(await search(q)).toEqual([{ id, displayName, tag }]);
  });

  it('finds nobody by email address, and needs two characters', async () => {
    expect(await search(named[0].email)).toEqual([]);
    await expect(search(' a ')).rejects.toThrow(/400.*at least 2/);
  });
});
