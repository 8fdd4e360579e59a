import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function QuestScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
