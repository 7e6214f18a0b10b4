import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

export type Stream = {
  index: number;
  codec_type: string;
  codec_name?: string;
  profile?: string;
  width: number;
  height: number;
  pix_fmt?: string;
  sample_aspect_ratio?: string;
  color_space?: string;
  color_transfer?: string;
  color_primaries?: string;
  avg_frame_rate: string;
  channels?: number;
  sample_rate?: string;
  start_time?: string;
  duration?: string;
  bit_rate?: string;
  disposition: { attached_pic: number };
  side_data_list?: { side_data_type: string; rotation?: number }[];
};

/** Runs a program to its end, and throws with its own words when it fails. */
export function run(program: string, args: (string | number)[]): { out: Buffer; log: string } {
  const result = spawnSync(program, args.map(String), { maxBuffer: Infinity });
  if (result.error) throw new Error(`Could not run ${program}. Is it installed?`);
  const log = result.stderr.toString();
  if (result.status !== 0) throw new Error(`${program} failed: ${log.trim().slice(-400)}`);
  return { out: result.stdout, log };
}

export const ffmpeg = (...args: (string | number)[]) =>
  run('ffmpeg', ['-nostdin', '-hide_banner', '-y', '-v', 'error', ...args]);

function displayedSize({ width, height, sample_aspect_ratio, side_data_list }: Stream) {
  const [across = 0, down = 0] = (sample_aspect_ratio ?? '').split(':').map(Number);
  const stretched = Math.round(width * (across / down || 1));
  const sideways = side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return sideways ? { width: height, height: stretched } : { width: stretched, height };
}

/** What ffprobe says of a file. `width` and `height` are as displayed, and 0 without a picture. */
export function probe(file: string) {
  const { out } = run('ffprobe', [
    ...'-v error -of json -show_format -show_streams'.split(' '),
    file,
  ]);
  const { streams, format } = JSON.parse(out.toString()) as {
    streams: Stream[];
    format: { format_name: string; duration?: string; tags?: Record<string, string> };
  };
  const video = streams.find((s) => s.codec_type === 'video' && !s.disposition.attached_pic);
  return {
    bytes: statSync(file).size,
    container: format.format_name,
    durationMs: Number(format.duration) * 1000,
    tags: format.tags ?? {},
    streams,
    video,
    audio: streams.find((stream) => stream.codec_type === 'audio'),
    ...(video ? displayedSize(video) : { width: 0, height: 0 }),
  };
}

export type Probe = ReturnType<typeof probe>;

/** The loudest sample in dB under full scale. Digital silence is -91. */
export function peakVolumeDb(file: string): number {
  const { log } = ffmpeg('-v', 'info', '-i', file, '-vn', '-af', 'volumedetect', '-f', 'null', '-');
  return Number(/max_volume: (\S+) dB/.exec(log)?.[1] ?? -Infinity);
}
