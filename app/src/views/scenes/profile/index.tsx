import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function ProfileScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
