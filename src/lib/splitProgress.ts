import type { ProgressListener } from './batches';

/** Returns listeners for two consecutive steps, the first of which ends at `boundaryFraction`. */
export function splitProgress(
  onProgress: ProgressListener | undefined,
  boundaryFraction: number,
): [ProgressListener, ProgressListener] {
  return [
    (fraction) => onProgress?.(fraction * boundaryFraction),
    (fraction) => onProgress?.(boundaryFraction + fraction * (1 - boundaryFraction)),
  ];
}
