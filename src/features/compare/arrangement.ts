import { space } from '@/constants/space';

import type { Framing, Point, Size } from './zoom';

/** `single` is the output alone. */
export type Mode = 'split' | 'pair' | 'single';

export type Arrangement = Framing & {
  /** Each pane's top left corner in the stage. */
  before: Point;
  after: Point;
  /** How many times larger than it first shows the picture is laid out, to hold its true pixels. */
  oversample: number;
  /** The zoom to start at. On an upright screen, a split starts by filling it. */
  openingScale: number;
};

type Request = {
  stage: Size;
  /** The source, in pixels. */
  pixels: Size;
  mode: Mode;
  /** A zoomable pane takes all the room that it can. Otherwise the picture fills its pane. */
  zoomable: boolean;
  pixelRatio: number;
};

const GAP = space.sm;
/** Holds a pane's label and button, however thin the picture. */
const MIN_PANE = { width: 124, height: 88 };
const MIN_ZOOM_RANGE = 6;
/** Past this, filling the pane would hide too much of the picture. */
const MAX_OPENING_SCALE = 3.5;
const MAX_POINTS_PER_PIXEL = 2;
/** Android crashes on drawing a bitmap over 100 MB, and GPUs limit a texture's side. */
const MAX_BITMAP = { pixels: 24.5e6, side: 8192 };

const fitScale = (picture: Size, box: Size) =>
  Math.min(box.width / picture.width, box.height / picture.height);

const scaled = ({ width, height }: Size, by: number) => ({
  width: width * by,
  height: height * by,
});

function roomForEach({ stage, pixels, mode, zoomable }: Request): Size {
  if (mode !== 'pair') return stage;
  const beside = { ...stage, width: (stage.width - GAP) / 2 };
  const stacked = { ...stage, height: (stage.height - GAP) / 2 };
  const stackingIsSmaller = fitScale(pixels, stacked) < fitScale(pixels, beside);
  return pixels.width > pixels.height && !(zoomable && stackingIsSmaller) ? stacked : beside;
}

/** Places the two panes in the stage, and the picture in a pane. */
export function arrange(request: Request): Arrangement {
  const { stage, pixels, mode, zoomable, pixelRatio } = request;
  const room = roomForEach(request);
  const fills = mode === 'split' && !zoomable;
  const pointsPerPixel = fills ? 1 / fitScale(room, pixels) : fitScale(pixels, room);
  const picture = scaled(pixels, pointsPerPixel);
  const hug = (side: keyof Size) => Math.min(room[side], Math.max(picture[side], MIN_PANE[side]));
  const pane = zoomable ? room : { width: hug('width'), height: hug('height') };

  const step = {
    x: room.width < stage.width ? pane.width + GAP : 0,
    y: room.height < stage.height ? pane.height + GAP : 0,
  };
  const before = {
    x: (stage.width - pane.width - step.x) / 2,
    y: (stage.height - pane.height - step.y) / 2,
  };
  const drawable = Math.min(
    1,
    Math.sqrt(MAX_BITMAP.pixels / (pixels.width * pixels.height)),
    MAX_BITMAP.side / Math.max(pixels.width, pixels.height),
  );
  const fillScale = 1 / fitScale(pane, picture);
  const opensFilled =
    mode === 'split' && zoomable && pane.height > pane.width && fillScale <= MAX_OPENING_SCALE;
  return {
    pane,
    picture,
    before,
    after: { x: before.x + step.x, y: before.y + step.y },
    maxScale: Math.max(MIN_ZOOM_RANGE, MAX_POINTS_PER_PIXEL / pointsPerPixel),
    oversample: zoomable ? drawable / (pointsPerPixel * pixelRatio) : 1,
    openingScale: opensFilled ? fillScale : 1,
  };
}

/** The most height that the panes can use at this width, so that what follows sits close. */
export function heightUsed(request: Request): number | undefined {
  if (request.zoomable || request.mode === 'split') return undefined;
  const { pane, before, after } = arrange({ ...request, stage: { ...request.stage, height: 1e5 } });
  return Math.ceil(after.y + pane.height - before.y);
}

/** A point in the stage, measured from the centre of the pane that it is in. */
export function fromPaneCentre(point: Point, { pane, before, after }: Arrangement): Point {
  'worklet';
  const corner = point.x >= after.x && point.y >= after.y ? after : before;
  return { x: point.x - corner.x - pane.width / 2, y: point.y - corner.y - pane.height / 2 };
}
