import {
  notificationPrefsSchema,
  type NotificationKind,
} from '@eqt/core/api/notifications';
import { t } from 'i18next';

export const KINDS = notificationPrefsSchema.keyof().options;

export const describeKind = (
  kind: NotificationKind,
): { name: string; description: string } =>
  ({
    friends: {
      name: t('Friends'),
      description: t('Their requests, activities and badges'),
    },
    milestones: {
      name: t('Milestones'),
      description: t('Checkpoints and badges on your quests'),
    },
    reminders: {
      name: t('Reminders'),
      description: t('At 18:00, if a timed quest is falling behind'),
    },
    windows: {
      name: t('Challenge windows'),
      description: t('As each opens, and before you would miss it'),
    },
  })[kind];
