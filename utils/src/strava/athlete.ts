import { buildRow, type StravaRow, type Upload } from './activity';

export interface Stored {
  start: number;
  row: StravaRow;
}

export interface Grant {
  scope: string[];
  accessToken: string;
  refreshToken: string;
  expiresAt: number;
}

export interface WebhookEvent {
  object_type: 'activity' | 'athlete';
  object_id: number;
  aspect_type: 'create' | 'update' | 'delete';
  owner_id: number;
  updates?: Record<string, string>;
}

interface Host {
  nextActivityId(): number;
  announce(event: WebhookEvent): void;
}

/** Bisects for a condition that holds from some row to the last. */
function firstWhere(rows: Stored[], holds: (row: Stored) => boolean): number {
  let [low, high] = [0, rows.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(rows[middle]!)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** What an athlete can do on Strava's own site. Each change goes to the webhook, if there is one. */
export class StravaAthlete {
  grants: Grant[] = [];
  readonly activities = new Map<number, Stored>();
  private listing?: Stored[];

  constructor(
    readonly id: number,
    private readonly host: Host,
  ) {}

  upload(upload: Upload): number {
    const id = upload.id ?? this.host.nextActivityId();
    const row = buildRow(this.id, id, upload);
    this.activities.set(id, { start: upload.start, row });
    this.changed(id, 'create');
    return id;
  }

  edit(id: number, fields: Record<string, unknown>): void {
    Object.assign(this.activities.get(id)!.row, fields);
    const updates = Object.entries({
      title: fields.name,
      type: fields.sport_type,
      private: fields.private,
    }).flatMap(([key, value]) =>
      value === undefined ? [] : [[key, String(value)]],
    );
    // Other edits, such as a corrected distance, send no event.
    if (updates.length) this.changed(id, 'update', Object.fromEntries(updates));
  }

  remove(id: number): void {
    this.activities.delete(id);
    this.changed(id, 'delete');
  }

  withdrawAccess(): void {
    this.grants = [];
    this.host.announce({
      object_type: 'athlete',
      object_id: this.id,
      aspect_type: 'update',
      owner_id: this.id,
      updates: { authorized: 'false' },
    });
  }

  /** Newest first. The order is kept, so that a long history is not sorted for each page. */
  startingBetween(after: number, before: number): Stored[] {
    const rows = (this.listing ??= [...this.activities.values()].sort(
      (a, b) => b.start - a.start,
    ));
    return rows.slice(
      firstWhere(rows, ({ start }) => start < before),
      firstWhere(rows, ({ start }) => start <= after),
    );
  }

  private changed(
    id: number,
    aspect: WebhookEvent['aspect_type'],
    updates?: Record<string, string>,
  ): void {
    this.listing = undefined;
    this.host.announce({
      object_type: 'activity',
      object_id: id,
      aspect_type: aspect,
      owner_id: this.id,
      updates,
    });
  }
}
