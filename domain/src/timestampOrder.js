/** A comparator for Array.prototype.sort that puts the earlier timestamp first. */
export function compareTimestamps(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
