import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '~/hooks/useTheme';
import { localQuery } from '~/lib/query';
import { Button } from '../button';
import { EmptyState } from '../emptyState';
import { Column } from '../layout';

const useOpen = localQuery([], async () => true);

/** Nothing works without the database, so its failure is told once, here. */
export function DatabaseGate({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: open, error, reload } = useOpen();
  if (open) return <>{children}</>;
  return (
    <Column grow justify="center" style={{ backgroundColor: colors.page }}>
      <StatusBar style="auto" />
      {!!error && (
        <EmptyState
          icon="alert-circle-outline"
          title={t("Your data couldn't be opened")}
          message={error}
        >
          <Button label={t('Try again')} onPress={reload} />
        </EmptyState>
      )}
    </Column>
  );
}
