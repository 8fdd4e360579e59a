import type { Quest } from '@eqt/core/api/quests';
import { creditOf } from '@eqt/core/catalogue/courses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMapColors } from '../map/look';
import { AppText } from '../text';

/** In a map's corner: that its line is schematic, or what the line's licence asks for. */
export function MapCredit({ quest }: { quest: Quest }): ReactElement | null {
  const { t } = useTranslation();
  const { plate } = useMapColors();
  if (!quest.inspiredBy) return null;
  const credit = creditOf(quest);
  const words = credit ? credit.notices[0] : t('Schematic route');
  return words ? (
    <AppText
      color="muted"
      allowFontScaling={false}
      style={[styles.credit, { backgroundColor: plate }]}
    >
      {words}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '60%',
    paddingHorizontal: 4,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
