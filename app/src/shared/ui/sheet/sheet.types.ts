import type { PropsWithChildren, ReactNode } from 'react';

export interface SheetProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Nearly the whole screen, instead of as high as its content. */
  tall?: boolean;
  /** False for a tall sheet that brings its own list. */
  scroll?: boolean;
  /** False leaves the screen behind it in use. Such a sheet goes in the screen's `overlay`. */
  modal?: boolean;
}
