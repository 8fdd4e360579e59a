/** A closed page can't be woken. */
export const wakeInBackground = async (_wanted: boolean): Promise<void> => {};
