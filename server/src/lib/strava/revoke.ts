import type { Services } from '../services';

export async function revokeStrava(
  _services: Services,
  _athleteId: string,
): Promise<void> {}
