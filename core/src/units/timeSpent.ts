import { formatNumber } from './format';

/** With its units, and only as exact as its size needs: "45 s", "50 min", "31 h 12 min", "3,726 h". */
export function formatTimeSpent(seconds: number): string {
  if (seconds < 59.5) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  if (minutes >= 100 * 60) return `${formatNumber(minutes / 60)} h`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 ? `${hours} ${minutes % 60} min` : hours;
}
