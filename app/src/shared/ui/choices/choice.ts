import type { IconName } from '../basics/icon.component';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown in a red badge, unless it is zero. */
  count?: number;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
