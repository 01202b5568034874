/** The `keyExtractor` of a searched list: a keystroke then updates its rows instead of mounting new ones. */
export function getIndexKey(_, index) {
  return String(index);
}
