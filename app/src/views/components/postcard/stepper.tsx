import type { Place, Trail } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { placeRankText } from '~/util/trailWords';
import { IconButton } from '../button/iconButton';
import { Inline } from '../layout';
import { AppText } from '../text';

interface Props {
  trail: Trail;
  place: Place;
  onStep: (index: number) => void;
}

/** Goes from one checkpoint to its neighbours. */
export function Stepper({ trail, place, onStep }: Props): ReactElement {
  const { t } = useTranslation();
  const { index } = place;
  return (
    <Inline style={{ marginVertical: -8 }}>
      <IconButton
        icon="arrow-back"
        label={t('Previous checkpoint')}
        disabled={index === 0}
        onPress={() => onStep(index - 1)}
      />
      <AppText
        variant="small"
        bold
        center
        grow
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
      >
        {placeRankText(trail, place)}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label={t('Next checkpoint')}
        disabled={index === trail.places.length - 1}
        onPress={() => onStep(index + 1)}
      />
    </Inline>
  );
}
