import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { RADIUS } from '~/util/theme';
import { Column } from '../layout';

function Bone({
  width,
  height,
}: {
  width: DimensionValue;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADIUS,
        backgroundColor: colors.border,
      }}
    />
  );
}

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      gap="xl"
      padded
      accessible
      role="progressbar"
      aria-label={t('Loading')}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Column key={row} gap="s">
          <Bone width="75%" height={18} />
          <Bone width="45%" height={13} />
        </Column>
      ))}
    </Column>
  );
}
