import type { ChallengeTemplate } from '../api/challenges';
import type { Sport } from '../api/common';
import type { Quest } from '../api/quests';
import { searchKey } from '../friends/search';
import { METRES_PER } from '../units/measures';
import { challengeTemplates } from './challenges';
import { catalogueQuests, raceFactsOf } from './quests';

const SPORT_WORDS: Record<Sport, string[]> = {
  run: ['running', 'runs', 'runner', 'ultramarathon'],
  ride: ['riding', 'rides', 'cycling', 'cycle', 'bicycle', 'biking', 'bikes'],
  strength: ['strength', 'lifting', 'weights', 'gym', 'calisthenics'],
};

const BRITAIN = ['UK', 'United Kingdom', 'Great Britain', 'British'];
const ALSO_KNOWN_AS: Record<string, string[]> = {
  'United States': ['USA', 'America'],
  England: BRITAIN,
  Scotland: [...BRITAIN, 'Scottish'],
  Switzerland: ['Swiss'],
};

/** A phrase from each of its words on, without spaces, so that "pullups" finds "Pull-ups". */
const tailsOf = (phrases: string[]): string[] =>
  phrases.flatMap(phrase =>
    searchKey(phrase)
      .split(' ')
      .map((_, index, words) => words.slice(index).join('')),
  );

/** A number keeps its unit, so that "100 miles" doesn't find 100 km. */
const wordsOf = (text: string): string[] =>
  searchKey(text)
    .replace(/(\d) (?=k|mi)/g, '$1')
    .split(' ');

const holdsAll = (tails: string[], words: string[]): boolean =>
  words.every(word => tails.some(tail => tail.startsWith(word)));

/** What a quest is found by: its names, then those with its facts, then all that is written of it. */
function tiersOf(quest: Quest): string[][] {
  const { countries = [], shortNames = [] } = raceFactsOf(quest.id) ?? {};
  const names = tailsOf([quest.title, ...shortNames]);
  const facts = tailsOf([
    ...countries.flatMap(name => [name, ...(ALSO_KNOWN_AS[name] ?? [])]),
    ...SPORT_WORDS[quest.sport],
    ...(quest.inspiredBy ? ['races'] : []),
    ...(quest.kind === 'distance'
      ? [
          `${Math.round(quest.target / METRES_PER.km)}km`,
          `${Math.round(quest.target / METRES_PER.mi)}miles`,
        ]
      : []),
  ]);
  const rest = tailsOf([
    quest.description,
    ...quest.checkpoints.map(({ name }) => name),
  ]);
  return [names, [...names, ...facts], [...names, ...facts, ...rest]];
}

let index: Map<Quest, string[][]> | undefined;

/** Famous races first, then the other quests from the shortest. */
function byAppeal(a: Quest, b: Quest): number {
  const [fameA, fameB] = [a, b].map(
    ({ id }) => raceFactsOf(id)?.fame ?? catalogueQuests.length,
  );
  return fameA! - fameB! || a.kind.localeCompare(b.kind) || a.target - b.target;
}

/** The closest matches first, and among equals the athlete's own sports. Case and accents don't matter. */
export function searchCatalogue(
  text: string,
  ownSports: readonly Sport[] = [],
): Quest[] {
  const words = wordsOf(text).filter(Boolean);
  function closeness(quest: Quest): number {
    if (!words.length) return 0;
    index ??= new Map(catalogueQuests.map(each => [each, tiersOf(each)]));
    return index.get(quest)!.findIndex(tails => holdsAll(tails, words));
  }
  return catalogueQuests
    .map(quest => ({
      quest,
      tier: closeness(quest),
      foreign: Number(!ownSports.includes(quest.sport)),
    }))
    .filter(({ tier }) => tier >= 0)
    .sort(
      (a, b) =>
        a.tier - b.tier || a.foreign - b.foreign || byAppeal(a.quest, b.quest),
    )
    .map(({ quest }) => quest);
}

/** The timed challenges that a search for quests may have meant. */
export function searchChallenges(text: string): ChallengeTemplate[] {
  const words = wordsOf(text).filter(Boolean);
  if (!words.length) return [];
  return challengeTemplates.filter(({ title, requireLoop }) =>
    holdsAll(
      tailsOf([
        title,
        'challenges',
        requireLoop ? 'backyard ultra, last one standing' : '4x4x48',
      ]),
      words,
    ),
  );
}
