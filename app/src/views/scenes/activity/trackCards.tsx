import type { Activity } from '@eqt/core/api/activities';
import type { DistanceSport } from '@eqt/core/api/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBorrowedDetail } from '~/lib/twins/queries';
import { sourceName } from '~/lib/twins/wording';
import { AppText } from '~/views/components/text';
import { Elevation } from './elevation';
import { MissingDetail } from './missingDetail';
import { Splits } from './splits';

interface Props {
  activity: Activity;
  sport: DistanceSport;
}

/** Heights and splits: the activity's own, or those of a copy that has them in full. */
export function TrackCards({ activity, sport }: Props): ReactElement {
  const { t } = useTranslation();
  const borrowed = useBorrowedDetail(activity.id).data;
  const { heights, splits } = borrowed ?? {};
  const detail = (splits ?? activity).detail;
  const credit = (
    lender: Activity | null | undefined,
    text: string,
  ): ReactElement | null =>
    lender ? (
      <AppText variant="caption" color="muted" italic>
        {`${text} (${sourceName(lender)})`}
      </AppText>
    ) : null;
  return (
    <>
      <Elevation activity={heights ?? activity} />
      {credit(heights, t('Heights from the other copy'))}
      {detail && <Splits {...{ sport, detail }} whole={activity} />}
      {!detail && borrowed && <MissingDetail activity={activity} />}
      {credit(splits, t('Splits from the other copy'))}
    </>
  );
}
