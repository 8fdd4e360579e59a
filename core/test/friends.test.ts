import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answerFriend, askFriend, standingOf } from '../src/friends/friendship';
import { parseSearch, searchKey } from '../src/friends/search';

const request = { id: 'first', requesterId: 'a', addresseeId: 'b' };
const crossed = { id: 'second', requesterId: 'b', addresseeId: 'a' };
const pending = askFriend(request);
const declined = answerFriend(pending, 'b', 'declined');

describe('friend requests', () => {
  it('turns two crossed requests into one friendship', () => {
    expect(askFriend(crossed, pending)).toEqual({
      ...request,
      state: 'accepted',
    });
  });

  it('lets only the addressee answer', () => {
    expect(() => answerFriend(pending, 'a', 'accepted')).toThrow(
      /who was asked/,
    );
    expect(answerFriend(pending, 'b', 'accepted').state).toBe('accepted');
  });

  it('never accepts by asking twice, or by asking oneself', () => {
    expect(askFriend({ ...request, id: 'again' }, pending)).toEqual(pending);
    expect(() => askFriend({ ...request, addresseeId: 'a' })).toThrow(
      /yourself/,
    );
  });

  it('keeps a refusal when the request is only resent, and lets either side ask anew', () => {
    expect(askFriend(request, declined)).toEqual(declined);
    expect(askFriend({ ...request, id: 'again' }, declined).state).toBe(
      'pending',
    );
    expect(askFriend(crossed, declined)).toEqual({
      ...crossed,
      state: 'pending',
    });
  });

  it('tells each side where they stand', () => {
    const seenBy = (tie, id) =>
      standingOf({ ...tie, other: { id: id === 'a' ? 'b' : 'a' } });
    expect(seenBy(pending, 'a')).toBe('askedByMe');
    expect(seenBy(pending, 'b')).toBe('asksMe');
    expect(seenBy(declined, 'a')).toBe('stranger');
    expect(seenBy(askFriend(crossed, pending), 'a')).toBe('friend');
  });
});

describe('name search', () => {
  it.each([
    ['  Åsa-Britt   ØDEGÅRD ', 'asa britt odegard'],
    ['Łukasz O’Brien', 'lukasz obrien'],
    ['100% trail_dog', '100% trail_dog'],
    ['山田 太郎', '山田 太郎'],
  ])('indexes %s', (name, key) => expect(searchKey(name)).toBe(key));

  it('reads a tag after the name', () => {
    expect(parseSearch('Åsa Berg # 4F2A').tagged).toEqual({
      words: ['asa', 'berg'],
      tag: '4f2a',
    });
  });

  it('finds any name by its own words', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), name => {
        expect(parseSearch(name).words.join(' ')).toBe(searchKey(name));
      }),
    );
  });
});
