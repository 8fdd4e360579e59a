import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import { Column } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

const CLIMBED = 'M8 100L48 78L70 86L118 44L146 62L186 30';
const AHEAD = 'M186 30L222 66L252 52L282 72L322 26';
const PASSED = [
  [8, 100],
  [70, 86],
  [118, 44],
] as const;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="s" align="center">
      <Svg width="100%" height={120} viewBox="0 0 346 112" aria-hidden>
        <Path d={`${CLIMBED}V110H8Z`} fill={colors.brand} opacity={0.16} />
        <Path d={`${AHEAD}V110H186Z`} fill={colors.border} opacity={0.6} />
        <Path
          d={AHEAD}
          stroke={colors.muted}
          strokeWidth={2}
          strokeDasharray="2 6"
          strokeLinecap="round"
          fill="none"
        />
        <Path
          d={CLIMBED}
          stroke={colors.brand}
          strokeWidth={4}
          strokeLinejoin="round"
          fill="none"
        />
        {PASSED.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={colors.surface}
            stroke={colors.brand}
            strokeWidth={3}
          />
        ))}
        <Circle
          cx={186}
          cy={30}
          r={9}
          fill={colors.brand}
          stroke={colors.surface}
          strokeWidth={3}
        />
        <Path d="M321 27V2L341 9L323 15V27Z" fill={colors.text} />
      </Svg>
      <AppText variant="title" center>
        {t('Every kilometre counts')}
      </AppText>
      <AppText color="muted" center>
        {t("Cover the world's great ultras, one run or ride at a time.")}
      </AppText>
    </Column>
  );
}
