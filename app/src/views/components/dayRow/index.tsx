import { memo, type ReactElement } from 'react';
import type { DayItem } from '~/util/daySections';
import { ActivityRow } from '../activityRow';
import { SectionHeader } from '../list/sectionHeader';

export const DayRow = memo(function DayRow({
  item,
}: {
  item: DayItem;
}): ReactElement {
  return typeof item === 'string' ? (
    <SectionHeader title={item} />
  ) : (
    <ActivityRow activity={item} />
  );
});
