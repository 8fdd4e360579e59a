import type { Sport } from '../api/common';
import type { Quest } from '../api/quests';
import { searchKey } from '../friends/search';
import { catalogueQuests } from './quests';

const entries = catalogueQuests.map(quest => ({
  quest,
  text: searchKey(
    [
      quest.title,
      quest.title.match(/\p{Lu}/gu)?.join(''),
      quest.description,
      ...quest.checkpoints.map(checkpoint => checkpoint.name),
    ].join(' '),
  ).replaceAll(' ', ''),
}));

/** Matches every word against names, initials ("UTMB") and places on the way, whatever the case or accents. */
export function searchCatalogue(text: string, sport: Sport | null): Quest[] {
  const words = searchKey(text).split(' ');
  return entries
    .filter(entry => sport === null || entry.quest.sport === sport)
    .filter(entry => words.every(word => entry.text.includes(word)))
    .map(entry => entry.quest);
}
