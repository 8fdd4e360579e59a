export function ChallengeBar(): null {
  return null;
}
