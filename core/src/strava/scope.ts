const scopes = (scope: string): string[] => scope.split(/[, ]+/);

/** The athlete left "View data about your private activities" ticked. */
export const seesPrivate = (scope: string): boolean =>
  scopes(scope).includes('activity:read_all');

export const seesActivities = (scope: string): boolean =>
  seesPrivate(scope) || scopes(scope).includes('activity:read');
