export const MOST_OVER_PLAN = 3;
const KEY_FRAME_S = 5;

export function rateAim(endS: number, fps: number, budgetBytes: () => number) {
  let [bytes, countedS, keyS, aimedS, bitrate] = [0, 0, -Infinity, -Infinity, 0];
  return {
    count(packet: { byteLength: number; timestamp: number; type: string }) {
      bytes += packet.byteLength;
      countedS = packet.timestamp + 1 / fps;
    },
    next(timeS: number): { bitrate?: number; keyFrame: boolean } {
      const keyFrame = timeS - keyS >= KEY_FRAME_S;
      if (keyFrame) keyS = timeS;
      if (timeS - aimedS < 1) return { keyFrame };
      aimedS = timeS;
      const planned = (budgetBytes() * 8) / endS;
      const left = ((budgetBytes() - bytes) * 8) / Math.max(0.5, endS - countedS);
      const wanted = Math.round(
        Math.max(10_000, planned * 0.2, Math.min(left, planned * MOST_OVER_PLAN)),
      );
      if (Math.abs(wanted / bitrate - 1) < 0.03) return { keyFrame };
      return { bitrate: (bitrate = wanted), keyFrame };
    },
  };
}
