import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  answerOffer,
  useOfferToReopen,
  type Offer,
} from '~/lib/corrections/shortfalls';
import { shortfallText } from '~/lib/corrections/wording';
import { commit } from '~/lib/data/commit';
import { useAction } from '../util/hooks/useAction';
import { useMenu } from './useMenu';
import { useUnits } from '../util/hooks/useProfile';

/** Asks once, on whichever screen is open, when a correction or a deletion leaves a finished quest short. */
export function useReopenOffer(): void {
  const { t } = useTranslation();
  const units = useUnits();
  const ask = useMenu();
  const { data: offer } = useOfferToReopen();

  const answer = useAction(async ({ shortfalls, isDeletion }: Offer) => {
    const count = shortfalls.length;
    const options = [
      {
        value: true,
        label: t('Reopen the quests', {
          count,
          defaultValue_one: 'Reopen the quest',
        }),
      },
      {
        value: false,
        label: t('Keep the badges', {
          count,
          defaultValue_one: 'Keep the badge',
        }),
      },
    ];
    const reopens =
      count > 0 &&
      (await ask({
        title: t('{{count}} finished quests are now short', {
          count,
          defaultValue_one: 'A finished quest is now short',
        }),
        message: [
          ...shortfalls.map(shortfall => shortfallText(shortfall, units)),
          t('Reopening gives the badge back until you reach the target.'),
        ].join(' '),
        options: isDeletion ? options.reverse() : options,
      }));
    await commit(
      answerOffer,
      reopens ? shortfalls.map(each => each.finished) : [],
    );
  });

  const onOffer = useEffectEvent(answer.run);
  useEffect(() => {
    if (offer) void onOffer(offer);
  }, [offer]);
}
