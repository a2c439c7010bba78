import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { type FunctionComponent, memo } from "react";

/**
 * `memo` with props compared by content. RTK Query keeps an item's identity only at the same
 * index, so one inserted row would otherwise render every row after it.
 */
export function memoiseRow<Props extends object>(Row: FunctionComponent<Props>) {
  return memo(Row, (previous, next) => copyWithStructuralSharing(previous, next) === previous);
}
