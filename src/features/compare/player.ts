/** What playback needs of a video player. Times are in seconds. */
export type Player = {
  time(): number;
  seek(seconds: number): void;
  /** Only while it plays: on iOS, setting a rate starts a paused player. */
  setRate(rate: number): void;
  play(): void;
  pause(): void;
  /** Neither playing nor waiting for data. */
  isStopped(): boolean;
};

export type VideoPictureProps = {
  url: string;
  label: string;
  muted: boolean;
  /** Gets the player once it can show a picture, and null just before it is released. */
  onPlayer: (player: Player | null) => void;
  onEnd: () => void;
  onError: () => void;
};
