import {
  notificationPrefsSchema,
  outboxQuerySchema,
  outboxSchema,
  pushTokenSchema,
  receiptSchema,
} from '../notifications';
import { madeAt } from '../stamps';
import type { Calls } from './types';

export const notificationCalls = {
  editNotificationPrefs: {
    route: 'patch /notification-prefs',
    summary: 'Turn kinds of notification on or off',
    input: notificationPrefsSchema.partial().extend(madeAt),
    output: notificationPrefsSchema,
  },
  savePushToken: {
    route: 'put /push-token',
    summary: 'Register an installation for notifications',
    input: pushTokenSchema,
  },
  getNotifications: {
    route: 'get /notifications',
    summary: 'Collect notifications, or wait for news',
    input: outboxQuerySchema,
    output: outboxSchema,
  },
  confirmNotifications: {
    route: 'post /notifications/received',
    summary: 'Confirm that notifications were raised',
    input: receiptSchema,
  },
} satisfies Calls;
