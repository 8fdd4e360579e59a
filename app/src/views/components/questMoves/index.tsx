export function QuestMoves(_props: { activityId: string }): null {
  return null;
}
