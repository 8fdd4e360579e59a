import { type Import } from '@eqt/core/api/imports';
import { formatNumber } from '@eqt/core/units/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useTheme } from '~/hooks/useTheme';
import { api } from '~/lib/api/client';
import { serverNow } from '~/lib/clock';
import { connectStrava } from '~/lib/strava/connect';
import { useStravaLink } from '~/lib/strava/useStravaLink';
import { formatClock, formatMoment } from '~/util/dates';
import { Button } from '~/views/components/button';
import { Icon } from '~/views/components/icon';
import { Column, Inline } from '~/views/components/layout';
import { Notice } from '~/views/components/notice';
import { AppText } from '~/views/components/text';
import { isUnfinished, tallyOf } from './useImports';

const MARKS = {
  waiting: { name: 'time', color: 'info' },
  done: { name: 'checkmark-circle', color: 'good' },
  failed: { name: 'alert-circle', color: 'bad' },
  fruitless: { name: 'warning', color: 'accent' },
} as const;

/** It ran to its end and found no run or ride, new or known. */
export const isFruitless = (report: Import): boolean =>
  report.state === 'done' &&
  !report.cancelled &&
  report.imported + report.duplicates === 0;

export function useHeadline(report: Import): string {
  const { t } = useTranslation();
  const { state, waiting, cancelled } = report;
  if (isFruitless(report)) return t('Nothing imported');
  if (waiting?.cause === 'limit') {
    const format = isSameDay(waiting.until, serverNow())
      ? formatClock
      : formatMoment;
    return t('Waiting for Strava until {{time}}', {
      time: format(waiting.until),
    });
  }
  return {
    running: t('Importing…'),
    waiting:
      waiting?.cause === 'server'
        ? t('The server was interrupted. Carrying on soon')
        : t('Strava is not answering. Trying again soon'),
    done: cancelled ? t('Import cancelled') : t('Import finished'),
    failed: t('Import stopped'),
  }[state];
}

/** The server's words, unless they ask to reconnect: whether that is still needed, the link says. */
function WhyStopped({
  code,
  message,
}: NonNullable<Import['error']>): ReactElement {
  const { t } = useTranslation();
  const link = useStravaLink();
  const connect = useAction(connectStrava);
  if (code !== 'strava_reconnect')
    return <Notice tone="error" message={message} />;
  const stopped = t('Strava stopped sharing before the import was done.');
  if (!link?.reconnect)
    return (
      <Notice
        tone="error"
        message={`${stopped} ${t('Import again to get the rest.')}`}
      />
    );
  return (
    <Notice
      tone="error"
      message={connect.error ?? stopped}
      action={{
        label: t('Reconnect and carry on'),
        onPress: () => connect.run(),
      }}
    />
  );
}

/** Where an import stands, with its live count and Cancel. */
export function Status({
  report,
  onChanged,
}: {
  report: Import;
  onChanged: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, state, error } = report;
  const cancel = useAction(() => api('cancelImport', { id }).then(onChanged));
  // An archive's damaged track has a line of its own, beside its activity's.
  const count = tallyOf(report) - report.unreadable;
  const read = t('{{number}} activities read', {
    count,
    number: formatNumber(count),
    defaultValue_one: '1 activity read',
  });
  const fruitless = isFruitless(report);
  const empty = fruitless && tallyOf(report) === 0;

  return (
    <Column padded>
      <Inline gap="m" role="status">
        {state === 'running' ? (
          <ActivityIndicator size={28} color={colors.brand} aria-hidden />
        ) : (
          <Icon size={28} {...MARKS[fruitless ? 'fruitless' : state]} />
        )}
        <Column gap="none" grow>
          <AppText variant="heading">{useHeadline(report)}</AppText>
          {!!report.name && (
            <AppText variant="small" numberOfLines={2}>
              {report.name}
            </AppText>
          )}
          <AppText variant="small" color="muted">
            {!fruitless && `${read} · `}
            {formatMoment(report.createdAt)}
          </AppText>
        </Column>
      </Inline>
      {empty && (
        <AppText variant="small">
          {report.kind === 'strava'
            ? t('Strava has nothing on those days. Try a longer range.')
            : t('The file holds no activities.')}
        </AppText>
      )}
      {error && <WhyStopped {...error} />}
      <Notice tone="error" message={cancel.error} />
      {isUnfinished(report) && (
        <>
          <AppText variant="small">
            {t(
              'What has come in counts already. The import goes on if you close the app.',
            )}
          </AppText>
          <Button
            kind="secondary"
            small
            label={t('Cancel import')}
            busy={cancel.busy}
            onPress={() => cancel.run()}
          />
        </>
      )}
    </Column>
  );
}
