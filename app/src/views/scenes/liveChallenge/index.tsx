import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function LiveChallengeScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
