export function ChallengeRecord(): null {
  return null;
}
