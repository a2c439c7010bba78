import type { TranscriptSegmentDetail } from "../../../shared/api/generated";

/** Players report a position slightly before the one that was requested. */
const SEEK_TOLERANCE_SEC = 0.05;

/** Returns the index of the last segment that starts by `positionSec`, or -1. */
export function findSegmentIndex(segments: TranscriptSegmentDetail[], positionSec: number): number {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((segments[middle]?.startSec ?? Infinity) <= positionSec + SEEK_TOLERANCE_SEC)
      low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
