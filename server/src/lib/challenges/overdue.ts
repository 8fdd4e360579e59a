import type { Services } from '../services';

export async function judgeOverdue(
  _services: Services,
  _athleteId: string,
): Promise<void> {}
