import type { ReactElement } from 'react';
import { Screen } from '~/views/components/screen';

export function FeedScene(): ReactElement {
  return <Screen>{null}</Screen>;
}
