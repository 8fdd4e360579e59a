import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function AddFriendScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
