import { t } from 'i18next';
import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { SVG_FONT, textWidth } from '~/util/svgFont';
import { CREAM } from '~/views/components/scenery/sceneries';

/** Four by five, which feeds and chats show whole. */
export const POSTER = { width: 360, height: 450 };
const MARGIN = 20;
const MIDDLE = POSTER.width / 2;
const INNER = POSTER.width - 2 * MARGIN;

interface LineProps {
  y: number;
  size: number;
  children: string;
  x?: number;
  width?: number;
  color?: string;
  bold?: boolean;
  spacing?: number;
  opacity?: number;
}

/** Centred text that shrinks to fit, since a drawing can't wrap it. */
export function Line({
  y,
  size,
  children,
  x = MIDDLE,
  width = INNER,
  color = CREAM,
  bold,
  spacing = 0,
  opacity,
}: LineProps): ReactElement {
  const room = width - spacing * children.length;
  return (
    <Text
      {...{ x, y, opacity }}
      fill={color}
      fontFamily={SVG_FONT}
      fontSize={Math.min(size, room / (textWidth(children, bold) || 1))}
      fontWeight={bold ? '800' : '400'}
      letterSpacing={spacing}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}

export interface Credits {
  athlete: string;
  dates: string;
  figures: { value: string; label: string }[];
  /** It names a real race. */
  isRace: boolean;
  notices: string[];
}

/** The foot of every poster: who, when, the figures, and that it is unofficial. */
export function Foot({
  athlete,
  dates,
  figures,
  isRace,
  notices,
  accent,
}: Credits & { accent: string }): ReactElement {
  const column = INNER / Math.max(3, figures.length);
  const widest = Math.max(
    ...figures.map(({ value }) => textWidth(value, true)),
  );
  const figureSize = Math.min(17, (column - 6) / widest);
  const first = MIDDLE - (column * (figures.length - 1)) / 2;
  return (
    <G>
      <Line y={341} size={21} bold>
        {athlete}
      </Line>
      <Line y={358} size={11} opacity={0.85}>
        {dates}
      </Line>
      {figures.map(({ value, label }, index) => (
        <G key={label}>
          {index > 0 && (
            <Path
              d={`M${first + column * (index - 0.5)} 375v28`}
              stroke={CREAM}
              strokeWidth={0.6}
              opacity={0.25}
            />
          )}
          <Line
            x={first + column * index}
            y={389}
            size={figureSize}
            color={accent}
            bold
          >
            {value}
          </Line>
          <Line
            x={first + column * index}
            y={402}
            size={7.5}
            width={column}
            spacing={0.6}
            opacity={0.85}
          >
            {label.toUpperCase()}
          </Line>
        </G>
      ))}
      <Line y={427} size={8.5} spacing={1.4} bold>
        {t('ENDURANCE QUEST · UNOFFICIAL')}
      </Line>
      <Line y={439} size={7} opacity={0.7}>
        {[
          isRace && t('Covered in training, and not affiliated with the race.'),
          ...notices,
        ]
          .filter(Boolean)
          .join(' ')}
      </Line>
    </G>
  );
}
