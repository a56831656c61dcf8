import type { ReactElement } from 'react';

/** The library needs native masks. The animation is in page.css. */
export function Shimmer({ children }: { children: ReactElement }) {
  return <div className="shimmer">{children}</div>;
}
