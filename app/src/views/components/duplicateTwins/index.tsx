export function DuplicateTwins(_props: { activityId: string }): null {
  return null;
}
