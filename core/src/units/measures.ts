import type { Units } from '../api/common';

export const METRES_PER: Record<Units, number> = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;
export const KG_PER_LB = 0.45359237;
