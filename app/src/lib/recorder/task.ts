import { onUpdates } from '../location/updates';
import { receiveFixes } from './receive';

onUpdates(receiveFixes);
