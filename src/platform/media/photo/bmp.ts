import { cutShort, viewOf, type Format } from './format';

export const bmp: Format = {
  signature: /^BM[^]{12}[\x28-\x7c]\0\0\0/,

  async describe(file) {
    const header = viewOf(await file.read(0, 30));
    if (header.getUint32(2, true) > file.size) throw cutShort();
    return {
      mimeType: 'image/bmp',
      width: header.getInt32(18, true),
      // A negative height means that the rows run from the top.
      height: Math.abs(header.getInt32(22, true)),
      hasAlpha: header.getUint16(28, true) === 32,
    };
  },
};
