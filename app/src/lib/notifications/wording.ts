import type { Units } from '@eqt/core/api/common';
import type { News } from '@eqt/core/api/notifications';
import type { Reminder } from '@eqt/core/notifications/reminders';
import type { WindowAlert } from '@eqt/core/notifications/windowAlerts';
import { formatAmount, formatProgress } from '@eqt/core/quests/format';
import { formatDistance } from '@eqt/core/units/format';
import { t } from 'i18next';
import { formatClock } from '~/util/dates';
import type { Push } from './push';

type Wording = Omit<Push, 'id'>;

const aboutFriend = (
  screen: 'Profile' | 'Feed',
  title: string,
  body: string,
): Wording => ({
  kind: 'friends',
  title,
  body,
  destination: { screen },
});

export function wordNews(news: News, units: Units): Wording {
  switch (news.type) {
    case 'friendRequest':
      return aboutFriend(
        'Profile',
        t('{{name}} wants to be friends', { name: news.name }),
        t('Answer on your profile.'),
      );
    case 'friendAccepted':
      return aboutFriend(
        'Feed',
        t('{{name}} accepted your request', { name: news.name }),
        t('Their activities are now in your feed.'),
      );
    case 'friendBadge':
      return aboutFriend(
        'Feed',
        t('{{name}} earned a badge', { name: news.name }),
        news.title,
      );
    case 'friendActivity': {
      const values = {
        name: news.name,
        distance: formatDistance(news.distanceM, units, 1),
      };
      const title = {
        run: t('{{name}} ran {{distance}}', values),
        ride: t('{{name}} rode {{distance}}', values),
        strength: t('{{name}} trained strength', values),
      }[news.sport];
      return aboutFriend('Feed', title, news.title);
    }
    case 'milestone':
      return {
        kind: 'milestones',
        title: t('You reached {{milestone}}', { milestone: news.milestone }),
        body: `${news.title}: ${formatProgress(news, units)}`,
        destination: { screen: 'Quest', id: news.enrollmentId },
      };
    case 'badge':
      return {
        kind: 'milestones',
        title: t('You earned a badge'),
        body: news.title,
        destination: { screen: 'Badge', id: news.badgeId },
      };
    case 'importFinished':
      return {
        kind: 'milestones',
        title: t('Import finished'),
        body: t('{{count}} activities were added.', {
          count: news.imported,
          defaultValue_one: '{{count}} activity was added.',
        }),
        destination: { screen: 'History' },
      };
    case 'importStopped':
      return {
        kind: 'milestones',
        title: t('Import stopped'),
        body: t('It did not get to the end. Open it to see why.'),
        destination: { screen: 'Import' },
      };
  }
}

export const wordReminder = (reminder: Reminder, units: Units): Wording => ({
  kind: 'reminders',
  title: t('Falling behind: {{quest}}', { quest: reminder.title }),
  body: t('{{amount}} to go, and {{count}} days left.', {
    amount: formatAmount(reminder.kind, reminder.remaining, units),
    count: reminder.daysLeft,
    defaultValue_one: '{{amount}} to go, and less than a day left.',
  }),
  destination: { screen: 'Quest', id: reminder.enrollmentId },
});

export const wordWindowAlert = ({
  type,
  index,
  title,
  closesAt,
  attemptId,
}: WindowAlert): Wording => ({
  kind: 'windows',
  title: {
    windowOpens: t('Window {{index}} is open', { index }),
    windowCloses: t('Window {{index}} closes soon', { index }),
    windowMayOpen: t('Window {{index}} is open, if you ran the last one', {
      index,
    }),
  }[type],
  body: t('{{challenge}}: it closes at {{time}}.', {
    challenge: title,
    time: formatClock(closesAt),
  }),
  destination: { screen: 'LiveChallenge', id: attemptId },
});
