import { useDeferredValue } from 'react';

const ROWS_AT_ONCE = 12;

/** A long list is drawn in slices just after its screen, so that the screen never freezes. */
export function useRows<Row>(rows: Row[]): Row[] {
  const deferred = useDeferredValue(rows, []);
  return rows.length > ROWS_AT_ONCE ? deferred : rows;
}
