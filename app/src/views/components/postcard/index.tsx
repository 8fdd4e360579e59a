import type { Place, Trail } from '@eqt/core/trail/trail';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import { MIST } from './palette';
import { Postmark } from './postmark';
import { CARD, PlaceView } from './view';

interface Props {
  trail: Trail;
  place: Place;
  /** It is grey until then. */
  reached: boolean;
  stampedAt?: number;
}

/** A checkpoint's picture, as wide as its parent. Screen readers skip it, so put the name beside it. */
export const Postcard = memo(function Postcard({
  trail,
  place,
  reached,
  stampedAt,
}: Props): ReactElement {
  const { dark } = useTheme();
  return (
    <View
      aria-hidden
      testID={reached ? 'postcard' : 'postcard-ahead'}
      style={styles.frame}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD.width} ${CARD.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <PlaceView
          trail={trail}
          place={place}
          palette={reached ? undefined : MIST[dark ? 'dark' : 'light']}
        />
        {stampedAt !== undefined && (
          <Postmark at={stampedAt} x={CARD.width - 32} y={32} />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { aspectRatio: CARD.width / CARD.height, overflow: 'hidden' },
});
