export function NotificationBanner(): null {
  return null;
}
