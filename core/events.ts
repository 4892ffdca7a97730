/** What a change is about. A read names the topics that make it stale. */
export type Topic =
  | 'access'
  | 'items'
  | 'stock'
  | 'customers'
  | 'sales'
  | 'shifts'
  | 'alerts'
  | 'orders'
  | 'notifications'
  | 'books'
  | 'staff'
  | 'payroll'
  | 'loans'
  | 'reviews'
  | 'projects'
  | 'production';

export interface LevelChange {
  itemId: string;
  branchId: string;
  qty: string;
  /** Rises with each change of the level, so that a late event never undoes a newer one. */
  version: number;
}

export interface ChangeEvent {
  topic: Topic;
  /** On a stock event, unless there are too many to send: then the device pulls the changes. */
  levels?: LevelChange[];
}

/** `catch-up` opens each stream and follows any gap: the device pulls whatever it missed. */
export type StreamEvent = ChangeEvent | { topic: 'catch-up' };
