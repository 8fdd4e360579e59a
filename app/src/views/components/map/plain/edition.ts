/** One scale of Natural Earth, read only when a map first needs it. */
export interface Edition {
  /** The fewest metres to a pixel at which it is still true to a few pixels. */
  fromM: number;
  read(): Promise<{ default: unknown }>;
}
