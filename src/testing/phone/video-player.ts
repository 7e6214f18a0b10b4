/** expo-video. No clock runs: a test moves a player with `advance`. */
import fs from 'node:fs';

import { createElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { deviceState, pathOf } from './device';

type Source = string | { uri?: string } | null;
type Listener = (payload: object) => void;

const uriIn = (source: Source) => (typeof source === 'string' ? source : (source?.uri ?? null));

export const playback = deviceState(() => ({
  players: [] as VideoPlayer[],
  /** A file that this matches fails to load, as a missing one does. */
  unplayable: null as RegExp | null,
  durationS: 10,
}));

export class VideoPlayer {
  uri: string | null = null;
  status = 'idle';
  playing = false;
  currentTime = 0;
  duration = 0;
  muted = false;
  loop = false;
  playbackRate = 1;
  timeUpdateEventInterval = 0;
  audioMixingMode = 'doNotMix';
  released = false;
  private listeners = new Map<string, Set<Listener>>();

  constructor(source: Source) {
    playback.players.push(this);
    void this.replaceAsync(source);
  }

  async replaceAsync(source: Source) {
    const uri = uriIn(source);
    this.uri = uri;
    if (!uri) return;
    this.status = 'loading';
    await Promise.resolve();
    const isMissing = uri.startsWith('file:') && !fs.existsSync(pathOf(uri));
    const fails = isMissing || playback.unplayable?.test(uri);
    this.status = fails ? 'error' : 'readyToPlay';
    if (!fails) this.duration = playback.durationS;
    if (!fails) this.emit('sourceLoad', { duration: this.duration });
    this.emit('statusChange', { status: this.status, error: fails ? { message: '' } : undefined });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  /** Plays on for this long, if it is playing. Time events are off until an interval is set. */
  advance(seconds: number) {
    if (!this.playing) return;
    this.currentTime = Math.min(this.duration, this.currentTime + seconds * this.playbackRate);
    if (this.timeUpdateEventInterval) this.emit('timeUpdate', { currentTime: this.currentTime });
    if (this.currentTime < this.duration) return;
    this.emit('playToEnd', {});
    if (this.loop) this.currentTime = 0;
    else this.pause();
  }

  addListener(event: string, listener: Listener) {
    this.listeners.set(event, (this.listeners.get(event) ?? new Set()).add(listener));
    return { remove: () => this.listeners.get(event)?.delete(listener) };
  }

  emit(event: string, payload: object) {
    this.listeners.get(event)?.forEach((listener) => listener(payload));
  }

  release() {
    this.released = true;
    this.playing = false;
    this.listeners.clear();
  }

  private setPlaying(isPlaying: boolean) {
    if (this.released) throw new Error('Cannot use shared object that was already released');
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export const createVideoPlayer = (source: Source) => new VideoPlayer(source);

export function useVideoPlayer(source: Source, setup?: (player: VideoPlayer) => void) {
  const uri = uriIn(source);
  const player = useMemo(() => {
    const made = new VideoPlayer(source);
    setup?.(made);
    return made;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- as the real hook: only a new source counts
  }, [uri]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = (props: object) => createElement(View, props);
