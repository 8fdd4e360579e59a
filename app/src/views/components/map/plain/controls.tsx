import type { Size } from '@eqt/core/geo/camera';
import type { Box } from '@eqt/core/geo/mercator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE, TAP_TARGET } from '~/util/theme';
import { IconButton } from '../../button/iconButton';
import { Card } from '../../card';

export const controlsBox = ({ width }: Size): Box => ({
  left: width - SPACE.s - TAP_TARGET - 4,
  top: 0,
  right: width,
  bottom: SPACE.s + 3 * TAP_TARGET + 4,
});

interface Props {
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function Controls({ onZoom, onFit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush style={styles.controls}>
      <IconButton icon="add" label={t('Zoom in')} onPress={() => onZoom(2)} />
      <IconButton
        icon="remove"
        label={t('Zoom out')}
        onPress={() => onZoom(0.5)}
      />
      <IconButton
        icon="scan-outline"
        label={t('Show the whole route')}
        onPress={onFit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: SPACE.s, right: SPACE.s },
});
