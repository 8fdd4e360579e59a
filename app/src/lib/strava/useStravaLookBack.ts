export function useStravaLookBack(): void {}
