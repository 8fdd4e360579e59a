import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState } from '~/store';
import type { RootState } from '~/store/reducer';
import { Chip } from '../chip';

const selectUnsent = createSelector(
  (state: RootState) => state.queue.entries,
  entries => new Set(entries.map(entry => entry.subject)),
);

/** "Not synced", while a write about this row is unacknowledged. */
export function SyncChip({
  subject,
}: {
  subject: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const unsent = useAppState(state => selectUnsent(state).has(subject));
  return unsent ? (
    <Chip label={t('Not synced')} icon="cloud-offline-outline" color="info" />
  ) : null;
}
