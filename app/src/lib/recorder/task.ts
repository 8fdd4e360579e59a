import { reportWindows } from '../challenges/reportWindows';
import { onUpdates } from '../location/updates';
import { receiveFixes } from './receive';

onUpdates(async fixes => {
  await receiveFixes(fixes);
  await reportWindows();
});
