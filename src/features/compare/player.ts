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
  /** When the frame on show begins, or null during a seek. Absent where a player cannot tell. */
  frameTime?(): number | null;
};

export type VideoPictureProps = {
  url: string;
  label: string;
  muted: boolean;
  /** The time in the file that counts as zero. */
  startS: number;
  /** Gets the player once it can show a picture, and null just before it is released. */
  onPlayer: (player: Player | null) => void;
  /** Called for each frame shown, by a player that has `frameTime`. */
  onFrame: () => void;
  onEnd: () => void;
  onError: () => void;
};
