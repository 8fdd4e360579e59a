import { legAt } from '@eqt/core/trail/along';
import type { Trail } from '@eqt/core/trail/trail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Journey } from '~/lib/quests/journey';
import { Button } from '../button';
import { Column, Inline } from '../layout';
import { AppText } from '../text';
import { PlaceTile } from './tile';

const COLUMNS = 2;
/** It first shows this many, around the athlete. */
const WINDOW = 4;
/** An athlete's own course may have hundreds. */
const PAGE = 24;

/** A course's checkpoints as cards to collect. */
export function Album({
  trail,
  ...way
}: Omit<Journey, 'quest'> & { trail: Trail }): ReactElement {
  const { t } = useTranslation();
  const [pages, setPages] = useState(0);
  const { places } = trail;
  const { enrollment } = way;
  const reached = enrollment
    ? (legAt(trail, enrollment.progress)?.to.index ?? places.length)
    : 0;
  const first = Math.max(
    0,
    Math.min(reached - WINDOW / 2, places.length - WINDOW),
  );
  const shown = pages
    ? places.slice(0, pages * PAGE)
    : places.slice(first, first + WINDOW);
  const rows = shown.flatMap((_, at) =>
    at % COLUMNS ? [] : [shown.slice(at, at + COLUMNS)],
  );
  return (
    <Column>
      <Inline justify="space-between" wrap>
        <AppText variant="heading">{t('Checkpoints')}</AppText>
        {enrollment && (
          <AppText variant="small" color="muted">
            {t('{{reached}} of {{total}} cards', {
              reached,
              total: places.length,
            })}
          </AppText>
        )}
      </Inline>
      {rows.map(row => (
        <Inline key={row[0]?.index} gap="m" align="stretch">
          {row.map(place => (
            <PlaceTile key={place.index} {...{ trail, place }} {...way} />
          ))}
          {row.length < COLUMNS && <View style={{ flex: 1 }} />}
        </Inline>
      ))}
      {shown.length < places.length && (
        <Button
          kind="link"
          small
          label={
            places.length > PAGE
              ? t('Show more cards')
              : t('Show all {{total}} cards', { total: places.length })
          }
          onPress={() => setPages(pages + 1)}
        />
      )}
    </Column>
  );
}
