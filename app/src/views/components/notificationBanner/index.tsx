/** A phone shows its own notifications over the app. */
export const NotificationBanner = (): null => null;
