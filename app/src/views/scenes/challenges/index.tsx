import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ChallengesScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
