import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS } from '~/util/theme';
import { Icon } from '../icon';
import { AppText } from '../text';
import { isMajor, PINS, useMapColors } from './look';
import type { MapMarker } from './types';

export const LABEL_HEIGHT = 18;
export const LABEL_SIZE = 11;

const disc = (size: number, fill: string, ring?: string): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor: fill,
  borderWidth: ring ? 2 : 0,
  borderColor: ring,
  alignItems: 'center',
  justifyContent: 'center',
});

export function Pin({ kind }: Pick<MapMarker, 'kind'>): ReactElement {
  const { colors } = useTheme();
  const { casing, ahead } = useMapColors();
  const { size } = PINS[kind];
  switch (kind) {
    case 'position':
      return (
        <View style={disc(size, `${colors.brand}40`)}>
          <View style={[disc(18, colors.fill, colors.onFill), styles.raised]} />
        </View>
      );
    case 'finish':
      return (
        <View style={disc(size, colors.text, casing)}>
          <Icon name="flag" size={10} color="surface" />
        </View>
      );
    case 'start':
      return <View style={disc(size, colors.good, casing)} />;
    case 'next':
      return <View style={[disc(size, casing, colors.fill), styles.thick]} />;
    case 'checkpoint':
      return <View style={disc(size, casing, ahead)} />;
    default:
      return <View style={disc(size, casing, colors.brand)} />;
  }
}

export function PinLabel({
  kind,
  label,
  named,
  chosen,
}: Omit<MapMarker, 'point'>): ReactElement {
  const { colors } = useTheme();
  const { plate } = useMapColors();
  const own = kind === 'position';
  return (
    <AppText
      variant="caption"
      color={own ? 'onFill' : chosen ? 'surface' : 'text'}
      bold={isMajor(kind) || named}
      numberOfLines={1}
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.label,
        { backgroundColor: own ? colors.fill : chosen ? colors.text : plate },
      ]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  raised: { borderWidth: 3, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)' },
  thick: { borderWidth: 4 },
  label: {
    fontSize: LABEL_SIZE,
    lineHeight: LABEL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
