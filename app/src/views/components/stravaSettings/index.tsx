export function StravaSettings(): null {
  return null;
}
