import type { Activity } from '@eqt/core/api/activities';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { useStreams } from '~/lib/strava/useStreams';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface ReasonProps {
  reason: string;
  action?: { label: string; onPress: () => void };
  busy?: boolean;
}

function Reason({ reason, action, busy }: ReasonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card title={t('Splits and elevation')}>
      <Inline gap="m" role="status">
        {busy && <ActivityIndicator color={colors.brand} aria-hidden />}
        <AppText variant="small" color="muted" style={{ flex: 1 }}>
          {reason}
        </AppText>
      </Inline>
      {action && <Button kind="secondary" small {...action} />}
    </Card>
  );
}

function FromStrava({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState(0);
  const { data: outcome, error } = useStreams(id, attempt);
  const again = {
    label: t('Try again'),
    onPress: () => setAttempt(attempt + 1),
  };
  const connection = {
    label: t('Open Strava import'),
    onPress: () => navigation.navigate('Import'),
  };
  if (error)
    return (
      <Reason
        reason={t('They could not be fetched from Strava. {{error}}', {
          error,
        })}
        action={again}
      />
    );
  if (!outcome) return <Reason busy reason={t('Fetching them from Strava…')} />;
  const reasons: Record<typeof outcome, ReasonProps> = {
    stored: { reason: t('They come with the next sync.'), action: again },
    none: {
      reason: t(
        'Strava has no track for this activity. It may have been typed in there.',
      ),
    },
    hidden: {
      reason: t(
        'Strava no longer shows this activity to the app. It is private, or belongs to another Strava account.',
      ),
      action: connection,
    },
    unlinked: {
      reason: t('They come from Strava, which is not connected.'),
      action: connection,
    },
    limit: {
      reason: t(
        'Strava limits how often it can be asked, and imports come first. Try again later.',
      ),
      action: again,
    },
  };
  return <Reason {...reasons[outcome]} />;
}

/** Fetches the splits and heights that an activity lacks, or says why it has none. */
export function MissingDetail({
  activity: { id, origin, source },
}: {
  activity: Activity;
}): ReactElement | null {
  const { t } = useTranslation();
  if (origin === 'api') return <FromStrava id={id} />;
  if (origin === 'archive')
    return (
      <Reason
        reason={t('The archive has no readable track for this activity.')}
      />
    );
  if (origin === 'file')
    return <Reason reason={t('The file has totals, but no track.')} />;
  if (source === 'manual')
    return (
      <Reason reason={t('This activity was typed in, so it has no track.')} />
    );
  return null;
}
