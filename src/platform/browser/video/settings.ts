/** Shared by the page and the worker, so this file imports nothing. */
export const AUDIO_KBPS = 96;
