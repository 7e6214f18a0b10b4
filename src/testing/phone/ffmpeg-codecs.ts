/** A phone's codecs, played by ffmpeg with the settings that react-native-compressor gives them. */
import { ffmpeg, probe } from '../../../e2e/support/ffmpeg';
import type { PhoneOs } from './device';
import type { Codecs, Transcode } from './native-compressor';

/** An iPhone without AV1, and an Android phone whose decoder honours a request to tone-map. */
const reads = {
  ios: { containers: /mp4/, codecs: /^(h264|hevc|prores|mpeg4|h263|mjpeg)$/ },
  android: { containers: /mp4|matroska|mpegts/, codecs: /^(h264|hevc|vp8|vp9|av1|mpeg4|h263)$/ },
};
const TO_SDR = 'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0';
const BT709 = '-colorspace bt709 -color_primaries bt709 -color_trc bt709';

const words = (text: string) => text.split(' ').filter(Boolean);

/** What the system's own reader makes of a file. It throws where the picker would. */
export function systemProbe(os: PhoneOs, file: string) {
  const facts = probe(file);
  const { video, container } = facts;
  if (!video || !reads[os].containers.test(container)) throw new Error('Cannot open');
  // Android reports the stored sides, turned upright but not stretched.
  const isTurned = video.side_data_list?.some(
    ({ rotation = 0 }) => Math.abs(rotation % 180) === 90,
  );
  const [width, height] = isTurned ? [video.height, video.width] : [video.width, video.height];
  return { ...facts, video, ...(os === 'android' && { width, height }) };
}

function decodable(os: PhoneOs, file: string) {
  const facts = systemProbe(os, file);
  if (!reads[os].codecs.test(facts.video.codec_name ?? '')) throw new Error('Cannot decode');
  return facts;
}

function pictureOptions(os: PhoneOs, { from, width, height, videoKbps, patched }: Transcode) {
  const { video } = decodable(os, from);
  const toneMaps = patched && /smpte2084|arib-std-b67/.test(video.color_transfer ?? '');
  // Players take untagged video for BT.709 only from 720 lines up, so a phone's encoder tags it.
  const matrix = video.color_space ? 'auto' : video.height >= 720 ? 'bt709' : 'bt601';
  const filters = toneMaps
    ? `scale=${width}:${height},${TO_SDR},zscale=t=bt709:m=bt709:r=tv`
    : `scale=${width}:${height}:in_color_matrix=${matrix}:out_color_matrix=bt709:out_range=tv`;
  const frames = os === 'ios' ? 'fps=30:start_time=0,' : '';
  const rate = Math.round(videoKbps * 1000);
  const platform =
    os === 'ios'
      ? `-maxrate ${rate * 2} -bufsize ${rate}`
      : `-vsync vfr -enc_time_base 1:90000 -maxrate ${rate} -bufsize ${rate >> 2} -bf 0 -nal-hrd cbr`;
  return words(
    `-map 0:${video.index} -vf ${frames}${filters},setsar=0,format=yuv420p ${patched ? BT709 : ''} ` +
      `-c:v libx264 -preset superfast -g 30 -b:v ${rate} ${platform}`,
  );
}

function soundOptions({ audio, patched }: Transcode) {
  if (audio === 'none') return [];
  // The patch leaves out sound that an edit list puts before zero.
  const copy = patched ? String.raw`copy -bsf:a noise=drop=lt(pts*tb\,-0.025)` : 'copy';
  const codec = audio === 'copy' ? copy : `aac -b:a ${audio}k -ac 2 -ar 44100 -rematrix_maxval 1`;
  return words(`-map 0:a:0? -c:a ${codec}`);
}

export const ffmpegCodecs = (os: PhoneOs): Codecs => ({
  sidesOf: async (file) => systemProbe(os, file),

  async transcode(job) {
    // Android's muxer has no edit lists.
    const container = words(
      `-map_metadata ${job.patched ? -1 : 0} -map_chapters -1 -write_tmcd 0 -f mp4 ` +
        `${job.indexFirst ? '-movflags +faststart' : ''} -use_editlist ${Number(os === 'ios')}`,
    );
    ffmpeg('-i', job.from, ...pictureOptions(os, job), ...soundOptions(job), ...container, job.to);
  },

  async writeFrame(file, atMs, to) {
    const { durationMs } = decodable(os, file);
    ffmpeg('-ss', durationMs > 2 * atMs ? atMs / 1000 : 0, '-i', file, '-frames:v', 1, to);
    return probe(to);
  },
});
