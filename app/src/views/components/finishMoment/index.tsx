export function FinishMoment(): null {
  return null;
}
