export function useChallengeReporter(): void {}
