export interface Size {
  width: number;
  height: number;
}

/** Measured from the middle of the frame. */
export interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

/** The frame, and the picture within it before any zoom. */
export interface Fit {
  frame: Size;
  picture: Size;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
export const MOST_SCALE = 5;

export function fitInto(frame: Size, aspectRatio: number): Fit {
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { frame, picture: { width, height: width / aspectRatio } };
}

function within(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** Drags the picture, but never its edge into the frame. */
export function moved(zoom: Zoom, by: Offset, { frame, picture }: Fit): Zoom {
  'worklet';
  const { scale } = zoom;
  const spareX = Math.max(0, picture.width * scale - frame.width) / 2;
  const spareY = Math.max(0, picture.height * scale - frame.height) / 2;
  return {
    scale,
    x: within(zoom.x + by.x, -spareX, spareX),
    y: within(zoom.y + by.y, -spareY, spareY),
  };
}

/** Zooms so that what lies under `focus` stays there. */
export function scaled(
  zoom: Zoom,
  factor: number,
  focus: Offset,
  fit: Fit,
): Zoom {
  'worklet';
  const scale = within(zoom.scale * factor, 1, MOST_SCALE);
  const growth = scale / zoom.scale - 1;
  const by = { x: (zoom.x - focus.x) * growth, y: (zoom.y - focus.y) * growth };
  return moved({ ...zoom, scale }, by, fit);
}
