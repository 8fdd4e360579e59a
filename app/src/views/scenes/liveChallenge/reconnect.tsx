import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChallenges } from '~/lib/challenges/useChallenges';
import { useAppState } from '~/store';
import { formatMoment } from '~/util/dates';
import { Notice } from '~/views/components/notice';

/** While the server can't be reached: how long the passed windows can wait. */
export function ReconnectNotice(): ReactElement | null {
  const { t } = useTranslation();
  const by = useChallenges().data?.reconnectBy;
  const troubled = useAppState(state => state.connection.trouble !== null);
  if (!by || !troubled) return null;
  return (
    <Notice
      tone="warning"
      title={t('Get back online by {{when}}', { when: formatMoment(by) })}
      message={t(
        'A window counts only if the server hears of it within 24 hours of its end.',
      )}
    />
  );
}
