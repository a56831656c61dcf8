import type { Instant } from '@ttr/contract';

/** The picker shows the network's time, wherever the phone is. */
export interface DateTimePickerProps {
  open: boolean;
  /** What is not picked stays as in `value`. */
  mode: 'datetime' | 'date' | 'time';
  title: string;
  value: Instant;
  min?: Instant;
  max?: Instant;
  onPick: (instant: Instant) => void;
  /** Follows a pick as well as a cancellation. */
  onClose: () => void;
}
