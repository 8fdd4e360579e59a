export function StartButton(): null {
  return null;
}
