const mimeTypes: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  gif: 'image/gif',
  heic: 'image/heic',
  avif: 'image/avif',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
  mkv: 'video/x-matroska',
};

export const mimeTypeFor = (extension: string): string | undefined => mimeTypes[extension];

export const extensionFor = (mimeType: string): string | undefined =>
  Object.keys(mimeTypes).find((extension) => mimeTypes[extension] === mimeType);
