import { EXPEDITION_LIMITS, type Waypoint } from '@eqt/core/api/expeditions';
import { routeProblem } from '@eqt/core/expeditions/plan';
import { routeLengthM } from '@eqt/core/geo/route';
import { formatDistance } from '@eqt/core/units/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '~/util/hooks/useProfile';
import { Button } from '~/views/components/button';
import { Inline } from '~/views/components/layout';
import { RouteMap } from '~/views/components/map';
import { Notice } from '~/views/components/notice';
import { Screen } from '~/views/components/screen';
import { AppText } from '~/views/components/text';
import { PlaceSearch } from './placeSearch';
import { markersOf } from './waypoints';

/** Room for a first day's route around a start that was just chosen. */
const START_SPAN_M = 80_000;

interface Props {
  waypoints: Waypoint[];
  onChange: (waypoints: Waypoint[]) => void;
  onDone: () => void;
}

export function DrawStep({ waypoints, onChange, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [problem, setProblem] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  // A place from the search may lie out of view, so the map starts afresh and shows the whole route.
  const [placesPicked, setPlacesPicked] = useState(0);

  function change(next: Waypoint[]): void {
    const tooMany = next.length > EXPEDITION_LIMITS.maxWaypoints;
    setProblem(tooMany ? routeProblem(next) : null);
    if (!tooMany) onChange(next);
  }

  function finish(): void {
    const found = routeProblem(waypoints, units);
    if (found) setProblem(found);
    else onDone();
  }

  const summary = (
    <>
      <Notice tone="error" message={problem} />
      <Inline justify="space-between">
        <AppText variant="title" color="accent" role="status">
          {formatDistance(routeLengthM(waypoints), units, 1)}
        </AppText>
        <AppText color="muted">
          {waypoints.length < 2
            ? t('Tap the map to add a waypoint')
            : t('{{count}} waypoints', { count: waypoints.length })}
        </AppText>
      </Inline>
      <Inline>
        <Button
          kind="secondary"
          icon="arrow-undo"
          label={t('Undo')}
          disabled={waypoints.length === 0}
          onPress={() => change(waypoints.slice(0, -1))}
        />
        <Button grow label={t('Continue')} onPress={finish} />
      </Inline>
    </>
  );

  return (
    <Screen fixed footer={!query.trim() && summary}>
      <PlaceSearch
        label={waypoints.length ? t('Add a place') : t('Start from')}
        query={query}
        onQuery={setQuery}
        onPick={({ name, lat, lon }) => {
          change([...waypoints, { name, lat, lon }]);
          setPlacesPicked(placesPicked + 1);
        }}
      >
        <RouteMap
          key={placesPicked}
          interactive
          label={t('Map of your expedition')}
          lines={[{ points: waypoints }]}
          markers={markersOf(waypoints)}
          minSpanM={waypoints.length < 2 ? START_SPAN_M : undefined}
          onPressPoint={point => change([...waypoints, point])}
        />
      </PlaceSearch>
    </Screen>
  );
}
