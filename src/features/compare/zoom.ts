export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** `x` and `y` shift the picture by fractions of itself, so a zoom carries over to any pane. */
export type Zoom = Point & { scale: number };

/** One pane, and the picture in it before any zoom. In points. */
export type Framing = { pane: Size; picture: Size; maxScale: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Keeps the picture centred along a side where it fits, and covering the pane where it does not. */
export function confine(zoom: Zoom, { pane, picture, maxScale }: Framing): Zoom {
  'worklet';
  const scale = clamp(zoom.scale, 1, maxScale);
  const slackX = Math.max(0, 1 - pane.width / (picture.width * scale)) / 2;
  const slackY = Math.max(0, 1 - pane.height / (picture.height * scale)) / 2;
  return { scale, x: clamp(zoom.x, -slackX, slackX), y: clamp(zoom.y, -slackY, slackY) };
}

export function panBy(zoom: Zoom, by: Point, framing: Framing): Zoom {
  'worklet';
  const { scale, x, y } = confine(zoom, framing);
  const { width, height } = framing.picture;
  return confine({ scale, x: x + by.x / (width * scale), y: y + by.y / (height * scale) }, framing);
}

/** Keeps still whatever lies under `focus`, which is measured from the pane's centre. */
export function zoomBy(zoom: Zoom, factor: number, focus: Point, framing: Framing): Zoom {
  'worklet';
  const from = confine(zoom, framing);
  const scale = clamp(from.scale * factor, 1, framing.maxScale);
  const change = 1 / scale - 1 / from.scale;
  const x = from.x + (focus.x / framing.picture.width) * change;
  const y = from.y + (focus.y / framing.picture.height) * change;
  return confine({ scale, x, y }, framing);
}
