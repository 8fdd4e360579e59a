import { SECOND_MS } from '@eqt/core/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { gateway } from '~/lib/notifications/gateway';
import { openPush } from '~/lib/notifications/open';
import type { Push } from '~/lib/notifications/push';
import { HEADER_HEIGHT, SPACE } from '~/util/theme';
import { IconButton } from '../button/iconButton';
import { Card } from '../card';
import { Icon } from '../icon';
import { Column, Inline } from '../layout';
import { Tappable } from '../tappable';
import { AppText } from '../text';

const SHOWN_MS = 10 * SECOND_MS;

/** Shows each notification in turn, where a phone would show its own. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const [[push], setWaiting] = useState<Push[]>([]);
  const [pointedAt, setPointedAt] = useState<Push>();
  const next = (): void => setWaiting(waiting => waiting.slice(1));

  useEffect(
    () =>
      gateway.onReceive(received =>
        setWaiting(waiting => [...waiting, received]),
      ),
    [],
  );
  useEffect(() => {
    if (!push || push === pointedAt) return;
    const timer = setTimeout(next, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [push, pointedAt]);

  if (!push) return null;
  return (
    <Card flush style={styles.banner}>
      <Inline gap="none" role="alert" aria-label={t('Notification')}>
        <Tappable
          style={styles.message}
          onHoverIn={() => setPointedAt(push)}
          onHoverOut={() => setPointedAt(undefined)}
          onPress={() => {
            next();
            openPush(push);
          }}
        >
          <Icon name="notifications" />
          <Column gap="none" grow>
            <AppText bold>{push.title}</AppText>
            <AppText variant="small" color="muted" numberOfLines={2}>
              {push.body}
            </AppText>
          </Column>
        </Tappable>
        <IconButton
          icon="close"
          color="muted"
          label={t('Dismiss')}
          onPress={next}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    // Below the header, so that Back stays in reach.
    top: HEADER_HEIGHT + SPACE.s,
    left: SPACE.s,
    right: SPACE.s,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
  },
});
