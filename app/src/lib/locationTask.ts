import { reportWindows } from './challenges/reportWindows';
import { announceCues } from './cues/announce';
import { onUpdates } from './location/updates';
import { receiveFixes } from './recorder/receive';

onUpdates(async fixes => {
  await receiveFixes(fixes);
  await Promise.all([announceCues(), reportWindows()]);
});
