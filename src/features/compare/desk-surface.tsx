import { View, type ViewProps } from 'react-native';

import type { Point } from './zoom';

export type DeskSurfaceProps = ViewProps & {
  /** By `KeyboardEvent.key`. */
  keys?: Record<string, () => void>;
  onWheelZoom?: (factor: number, at: Point) => void;
};

/** A view that, in a browser, also takes keys and the wheel. */
export function DeskSurface({ keys, onWheelZoom, ...view }: DeskSurfaceProps) {
  return <View {...view} />;
}
