export function StravaNotice(): null {
  return null;
}
