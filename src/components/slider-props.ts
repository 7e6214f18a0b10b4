export type SliderProps = {
  /** The accessible name. It is not shown. */
  label: string;
  value: number;
  min: number;
  max: number;
  /** The phone library lists every step on each render, so keep them to a few hundred. */
  step: number;
  onChange: (value: number) => void;
  /** When the finger, the mouse button or the key comes up. */
  onRelease?: (value: number) => void;
  /** What a screen reader says in place of the number. */
  valueText?: string;
};
