import type { VideoSample } from 'mediabunny';

import {
  canHalve,
  halve,
  planesIn,
  sharpen,
  strideFor,
  weaveColour,
  type Planes,
  type Sides,
} from './planes';
import { BT709, toneMapper } from './tone-map';

const SHAPE_TOLERANCE = 0.02;

function copyInto(planes: Planes<Uint8Array | Uint16Array>, sample: VideoSample) {
  const { y, u, v, stride } = planes;
  const layout = [y, u, v].map((plane) => ({
    offset: plane.byteOffset,
    stride: (plane === y ? stride : stride / 2) * plane.BYTES_PER_ELEMENT,
  }));
  return sample.copyTo(y.buffer as ArrayBuffer, { layout });
}

/**
 * Readies decoded frames for an encoder of the given size, which does the last of the scaling.
 *
 * Chromium's software encoder scales I420 itself, off centre and with aliasing, at a cost of up to
 * 2 dB. NV12 goes through the browser's own scaler, which is good up to a factor of two. So frames
 * are halved here until they are within that, and handed over as NV12. A canvas is as good and
 * takes twice as long, so it gets only what nothing else can do.
 */
export function framePreparer(target: Sides, hdr: boolean) {
  let canvas: OffscreenCanvasRenderingContext2D | undefined;
  let firstShape: number | undefined;
  let toneMap: ReturnType<typeof toneMapper> | undefined;
  let [bytes, deepSamples] = [new Uint8Array(), new Uint16Array()];

  function drawn(sample: VideoSample, fit: 'fill' | 'contain'): VideoFrame {
    canvas ??= new OffscreenCanvas(target.width, target.height).getContext('2d', { alpha: false })!;
    canvas.imageSmoothingQuality = 'high';
    canvas.fillRect(0, 0, target.width, target.height);
    sample.drawWithFit(canvas, { fit, rotation: 0, flip: false });
    return new VideoFrame(canvas.canvas, { timestamp: sample.microsecondTimestamp });
  }

  async function repacked(sample: VideoSample, sides: Sides): Promise<VideoFrame> {
    const size = strideFor(sides.width) * sides.height;
    if (bytes.length < size * 2) bytes = new Uint8Array(size * 2);
    let planes: Planes = planesIn(bytes, sides);
    if (hdr) {
      if (deepSamples.length < size * 1.5) deepSamples = new Uint16Array(size * 1.5);
      const deep = planesIn(deepSamples, sides);
      const { transfer, fullRange } = sample.colorSpace;
      await copyInto(deep, sample);
      (toneMap ??= toneMapper(String(transfer) === 'pq' ? 'pq' : 'hlg', !!fullRange))(deep, planes);
    } else {
      await copyInto(planes, sample);
    }
    const isOverTwice = () => planes.width > 2 * target.width && planes.height > 2 * target.height;
    while (isOverTwice() && canHalve(planes)) planes = halve(planes);

    // Halving and then scaling blurs twice. Making up for that gains about half a dB.
    const blursTwice = planes.width < sides.width && planes.width > target.width;
    const [lightOffset, colourOffset] = [blursTwice ? size : 0, size * 1.5];
    if (blursTwice) sharpen(planes, new Uint8ClampedArray(bytes.buffer, lightOffset));
    weaveColour(planes, bytes.subarray(colourOffset));
    return new VideoFrame(bytes, {
      format: 'NV12',
      codedWidth: planes.width,
      codedHeight: planes.height,
      layout: [lightOffset, colourOffset].map((offset) => ({ offset, stride: planes.stride })),
      timestamp: sample.microsecondTimestamp,
      colorSpace: hdr ? BT709 : sample.colorSpace.toJSON(),
    });
  }

  return async (sample: VideoSample): Promise<VideoFrame> => {
    const { width, height } = sample.visibleRect;
    // A recorded window can change shape partway.
    firstShape ??= width / height;
    if (Math.abs(width / height / firstShape - 1) > SHAPE_TOLERANCE)
      return drawn(sample, 'contain');

    const isPlain = sample.format === (hdr ? 'I420P10' : 'I420') && (width | height) % 2 === 0;
    if (hdr) return isPlain ? repacked(sample, { width, height }) : drawn(sample, 'fill');
    const scales = width !== target.width || height !== target.height;
    return isPlain && scales ? repacked(sample, { width, height }) : sample.toVideoFrame();
  };
}
