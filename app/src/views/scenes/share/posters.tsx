import type { Place, Trail } from '@eqt/core/trail/trail';
import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';
import type { Design } from '~/views/components/badgeArt/design';
import { MedalFace } from '~/views/components/badgeArt/medal';
import { Ground, Sky } from '~/views/components/courseProfile/landscape';
import { shapeOf } from '~/views/components/courseProfile/shape';
import { Postmark } from '~/views/components/postcard/postmark';
import { CARD, PlaceView } from '~/views/components/postcard/view';
import { CREAM, sceneryFor } from '~/views/components/scenery/sceneries';
import { Foot, Line, POSTER, type Credits } from './poster';

const GOLD = '#ffb03a';
const GROUND = { left: 0, right: POSTER.width, top: 236, low: 300, base: 310 };

export function BadgePoster({
  design,
  trail,
  headline,
  credits,
}: {
  design: Design;
  trail: Trail | null;
  headline: string;
  credits: Credits;
}): ReactElement {
  const shape =
    trail?.relief && shapeOf(trail.relief, [0, trail.lengthM], GROUND);
  return (
    <G>
      <Sky
        questId={design.seed}
        size={POSTER}
        frame={{ ...GROUND, top: 190 }}
        bare={!shape}
      />
      {shape && <Ground {...{ trail, shape }} progress={trail.lengthM} />}
      <Line y={29} size={9.5} spacing={2.4} color={GOLD} bold>
        {headline.toUpperCase()}
      </Line>
      <Line y={56} size={25} bold>
        {design.title}
      </Line>
      <G transform={`translate(${POSTER.width / 2} 152) scale(1.36)`}>
        <MedalFace design={design} titled />
      </G>
      <Foot {...credits} accent={GOLD} />
    </G>
  );
}

const SCALE = 1.02;
const [WIDTH, HEIGHT] = [CARD.width * SCALE, CARD.height * SCALE];
const EDGE = 7;

export function PlacePoster({
  trail,
  place,
  caption,
  stampedAt,
  credits,
}: {
  trail: Trail;
  place: Place;
  caption: string;
  stampedAt?: number;
  credits: Credits;
}): ReactElement {
  const clip = useId();
  const { id, title } = trail.quest;
  const { ink } = sceneryFor(id);
  return (
    <G>
      <Defs>
        <ClipPath id={clip}>
          <Rect {...CARD} />
        </ClipPath>
      </Defs>
      <Rect {...POSTER} fill={ink} />
      <Line y={29} size={10} spacing={1.8} color={GOLD} bold>
        {title.toUpperCase()}
      </Line>
      <G
        transform={`rotate(-1.5 180 180) translate(${(POSTER.width - WIDTH) / 2} 52)`}
      >
        <Rect
          x={-EDGE}
          y={-EDGE}
          width={WIDTH + 2 * EDGE}
          height={HEIGHT + 56}
          rx={3}
          fill={CREAM}
        />
        <G transform={`scale(${SCALE})`}>
          <G clipPath={`url(#${clip})`}>
            <PlaceView trail={trail} place={place} />
          </G>
          {stampedAt !== undefined && (
            <Postmark at={stampedAt} x={CARD.width - 32} y={32} />
          )}
        </G>
        <Line
          x={WIDTH / 2}
          y={HEIGHT + 25}
          size={21}
          width={WIDTH}
          color={ink}
          bold
        >
          {place.name}
        </Line>
        <Line x={WIDTH / 2} y={HEIGHT + 40} size={10} width={WIDTH} color={ink}>
          {caption}
        </Line>
      </G>
      <Foot {...credits} accent={GOLD} />
    </G>
  );
}
