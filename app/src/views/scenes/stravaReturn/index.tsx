import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function StravaReturnScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
