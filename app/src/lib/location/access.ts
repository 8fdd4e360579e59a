/** What the device lets the app know about its position, from the worst to the best. */
export type LocationAccess =
  | 'servicesOff'
  | 'refused'
  | 'unasked'
  | 'approximate'
  | 'whileInUse'
  | 'always';

/** Approximate location counts as granted, but every one of its fixes fails the filter. */
export const canRecord = (access: LocationAccess): boolean =>
  access === 'whileInUse' || access === 'always';
