import { formatAmount } from '@eqt/core/quests/format';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/hooks/useProfile';
import { api } from '~/lib/api/client';
import { readOnce } from '~/lib/data/commit';
import { stakesOfRemoval, type Stakes } from '~/lib/strava/stakes';
import { syncNow } from '~/lib/sync/scheduler';

export function useDisconnect(): Action<[]> {
  const { t } = useTranslation();
  const units = useUnits();
  const ask = useMenu();

  const describe = ({ imports, losses }: Stakes): string =>
    [
      t(
        '{{count}} activities came from Strava. You can keep them, or remove them and import them again later.',
        {
          count: imports,
          defaultValue_one:
            '{{count}} activity came from Strava. You can keep it, or remove it and import it again later.',
        },
      ),
      ...losses.map(({ enrollment: { title, kind, progress }, after }) =>
        t('Removing takes {{title}} from {{before}} back to {{after}}.', {
          title,
          before: formatAmount(kind, progress, units),
          after: formatAmount(kind, after, units),
        }),
      ),
      t('Your badges stay either way.'),
    ].join('\n');

  return useAction(async () => {
    const stakes = await readOnce(stakesOfRemoval);
    const removeImports = await ask({
      title: t('Disconnect Strava?'),
      message: stakes.imports ? describe(stakes) : undefined,
      options: stakes.imports
        ? [
            { value: false, label: t('Disconnect and keep imports') },
            {
              value: true,
              label: t('Disconnect and remove imports'),
              destructive: true,
            },
          ]
        : [{ value: false, label: t('Disconnect'), destructive: true }],
    });
    if (removeImports === undefined) return;
    await api('disconnectStrava', { removeImports });
    await syncNow();
  });
}
