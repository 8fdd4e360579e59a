import { formatAmount } from '@eqt/core/quests/format';
import { formatNumber } from '@eqt/core/units/format';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/util/hooks/useAction';
import { useMenu } from '~/hooks/useMenu';
import { useUnits } from '~/util/hooks/useProfile';
import { api } from '~/lib/api/client';
import { readOnce } from '~/lib/data/commit';
import { stakesOfRemoval, type Stakes } from '~/lib/strava/stakes';
import { syncNow } from '~/lib/sync/scheduler';

const QUESTS_NAMED = 4;

/** What removing the imports would take, and what it would leave. */
function useConsequences(): (stakes: Stakes) => string {
  const { t } = useTranslation();
  const units = useUnits();
  return ({ archived, losses }) => {
    const quests = losses
      .slice(0, QUESTS_NAMED)
      .map(({ enrollment, after }) => {
        const { title, kind, progress, target, completedAt } = enrollment;
        const amount = (value: number): string =>
          formatAmount(kind, value, units);
        return completedAt
          ? t(
              '{{title}} stays finished, but removing leaves it with {{after}} of {{target}}.',
              {
                title,
                after: amount(after),
                target: amount(target),
              },
            )
          : t('Removing takes {{title}} from {{before}} back to {{after}}.', {
              title,
              before: amount(progress),
              after: amount(after),
            });
      });
    const others = losses.length - quests.length;
    return [
      ...quests,
      others > 0 &&
        t('{{count}} more quests lose distance.', {
          count: others,
          defaultValue_one: '1 more quest loses distance.',
        }),
      archived > 0 &&
        t('{{number}} activities from your Strava archive stay.', {
          count: archived,
          number: formatNumber(archived),
          defaultValue_one: '1 activity from your Strava archive stays.',
        }),
      t('Your badges stay.'),
    ]
      .flatMap(line => (line ? `• ${line}` : []))
      .join('\n');
  };
}

/** The phone can only tell what is at stake once it has what the server has. */
const currentStakes = (): Promise<Stakes> =>
  syncNow().then(() => readOnce(stakesOfRemoval));

const disconnect = (removeImports: boolean): Promise<void> =>
  api('disconnectStrava', { removeImports }).then(syncNow);

export function useDisconnect(): Action<[]> {
  const { t } = useTranslation();
  const consequences = useConsequences();
  const ask = useMenu();

  return useAction(async () => {
    const { imports } = await api('getImports', {});
    const isImporting = imports.some(
      ({ kind, state }) =>
        kind === 'strava' && (state === 'running' || state === 'waiting'),
    );
    const stakes = await currentStakes();
    const count = stakes.imports;
    const lines = [
      isImporting
        ? t(
            'The import that is under way will stop, and new activities will no longer arrive.',
          )
        : t('New activities will no longer arrive.'),
    ];
    if (count > 0) {
      lines.push(
        t(
          '{{number}} activities have come through this connection. You can keep them, or remove them now or later.',
          {
            count,
            number: formatNumber(count),
            defaultValue_one:
              '1 activity has come through this connection. You can keep it, or remove it now or later.',
          },
        ),
        consequences(stakes),
      );
    }
    const removeImports = await ask({
      title: t('Disconnect Strava?'),
      message: lines.join('\n\n'),
      options:
        count > 0 || isImporting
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
    if (removeImports !== undefined) await disconnect(removeImports);
  });
}

/** For the imports that were kept at a disconnection. */
export function useRemoveImports(): Action<[]> {
  const { t } = useTranslation();
  const consequences = useConsequences();
  const ask = useMenu();

  return useAction(async () => {
    const agreed = await ask({
      title: t('Remove what came from Strava?'),
      message: [
        t('You can connect again and import it anew.'),
        consequences(await currentStakes()),
      ].join('\n\n'),
      options: [{ value: true, label: t('Remove imports'), destructive: true }],
    });
    if (agreed) await disconnect(true);
  });
}
