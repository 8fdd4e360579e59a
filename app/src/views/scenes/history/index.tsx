import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function HistoryScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
