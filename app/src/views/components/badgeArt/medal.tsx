import { useId, type ReactElement } from 'react';

import Svg, { Circle, Defs, G, Path, Text, TextPath } from 'react-native-svg';
import { SVG_FONT } from '~/util/svgFont';
import type { Design } from './design';
import { VIEW_BOX, WINDOW_RADIUS } from './geometry';
import { Picture } from './picture';
import { CREAM } from '../scenery/sceneries';

/** Below this size the title would be a smudge. */
const TITLE_FROM_SIZE = 72;
const TITLE_LETTERS = 36;
const TITLE_ARC = 'M-39.4 19A43.7 43.7 0 1 1 39.4 19';
const RIBBON = 'M-42 23H42V42H-42Z';
const RIBBON_TAILS = 'M-53 28H-36V46H-53L-48 37ZM53 28H36V46H53L48 37Z';

function lettering(title: string): string {
  const letters = [...title.toUpperCase()];
  return letters.length > TITLE_LETTERS
    ? `${letters.slice(0, TITLE_LETTERS - 1).join('')}…`
    : letters.join('');
}

/** Drawn about the origin, 120 units across. */
export function MedalFace({
  design,
  titled,
}: {
  design: Design;
  titled: boolean;
}): ReactElement {
  const arc = useId();
  const { ink, metal, far } = design.scenery;
  const title = lettering(design.title);
  return (
    <G>
      <Defs>
        <Path id={arc} d={TITLE_ARC} />
      </Defs>
      <Path
        d={design.edge}
        fill={metal}
        stroke={metal}
        strokeLinejoin="round"
      />
      <Circle r={52.5} fill={ink} />
      <Circle r={WINDOW_RADIUS + 1} fill={metal} />
      <Picture {...design} />
      {titled && (
        <Text
          fill={CREAM}
          fontFamily={SVG_FONT}
          fontSize={title.length > 20 ? Math.min(7.2, 225 / title.length) : 8}
          fontWeight="700"
          letterSpacing={title.length > 20 ? 0.2 : 1}
          textAnchor="middle"
        >
          <TextPath href={`#${arc}`} startOffset="50%">
            {title}
          </TextPath>
        </Text>
      )}
      <Path d={RIBBON_TAILS} fill={far} stroke={ink} strokeLinejoin="round" />
      <Path d={RIBBON} fill={CREAM} stroke={ink} strokeLinejoin="round" />
      <Text
        y={design.ribbon.length > 8 ? 36.8 : 37.6}
        fill={ink}
        fontFamily={SVG_FONT}
        fontSize={design.ribbon.length > 8 ? 12 : 14.5}
        fontWeight="800"
        textAnchor="middle"
      >
        {design.ribbon}
      </Text>
      <Path
        d="M-11 46.5h5M-2.5 46.5h5M6 46.5h5"
        stroke={metal}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </G>
  );
}

export const Medal = ({
  design,
  size,
}: {
  design: Design;
  size: number;
}): ReactElement => (
  <Svg width={size} height={size} viewBox={VIEW_BOX}>
    <MedalFace design={design} titled={size >= TITLE_FROM_SIZE} />
  </Svg>
);
