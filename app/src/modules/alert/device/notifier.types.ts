import type { LineState } from '@ttr/contract';

export interface Alert {
  /** An alert replaces the one that has its id. */
  id: string;
  lineId: string;
  state: LineState;
  title: string;
  body: string;
}

export interface Notifier {
  askPermission(): Promise<boolean>;
  /** The rider may have withdrawn the permission in the system's settings. */
  isAllowed(): Promise<boolean>;
  show(alert: Alert): Promise<void>;
  withdraw(id: string): Promise<void>;
  /** Includes the tap that launched the app. Call it once, at start-up. */
  onTap(handler: (lineId: string) => void): void;
}
