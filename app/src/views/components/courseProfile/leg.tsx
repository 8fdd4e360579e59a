import type { Place, Trail } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '~/util/hooks/useProfile';
import { placeHeightText } from '~/util/trailWords';
import { Column, Inline } from '../layout';
import { AppText } from '../text';
import { ProfileStrip } from './strip';

interface Props {
  trail: Trail;
  from: Place;
  to: Place;
  progress?: number;
  since?: number;
}

/** The course between two checkpoints, close up, with their names and heights beneath. */
export function LegProfile({ trail, from, to, ...done }: Props): ReactElement {
  const units = useUnits();
  return (
    <Column gap="xs">
      <ProfileStrip
        trail={trail}
        height={72}
        view={[from.amount, to.amount]}
        checkpoints
        {...done}
      />
      <Inline align="flex-start">
        {[from, to].map(place => (
          <Column key={place.index} gap="none" grow>
            <AppText variant="caption" bold style={place === to && styles.end}>
              {place.name}
            </AppText>
            <AppText
              variant="caption"
              color="muted"
              style={place === to && styles.end}
            >
              {placeHeightText(trail, place, units)}
            </AppText>
          </Column>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({ end: { textAlign: 'right' } });
