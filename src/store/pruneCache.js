const MAX_CACHE_BYTES = 800_000;
const MAX_PAGED_DOCUMENT_COUNT = 100;

/**
 * An upper bound: redux-persist escapes the JSON a second time, and a UTF-16 code unit takes at
 * most three bytes in UTF-8.
 */
function estimateByteCount(value) {
  const json = JSON.stringify(JSON.stringify(value));
  const nonAsciiCount = json.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return json.length + 2 * nonAsciiCount;
}

function truncatePagedResult(result) {
  const isTruncated =
    result.hasMore !== undefined && result.paths.length > MAX_PAGED_DOCUMENT_COUNT;
  return isTruncated
    ? { ...result, paths: result.paths.slice(0, MAX_PAGED_DOCUMENT_COUNT), hasMore: true }
    : result;
}

/** Returns the most recently used results that fit in `MAX_CACHE_BYTES`, with their documents. */
export function pruneCache({ results, documents }, now) {
  const entriesByRecency = Object.entries(results)
    .map(([key, result]) => [
      key,
      { ...truncatePagedResult(result), releasedAt: result.releasedAt ?? now },
    ])
    .sort(([, first], [, second]) => second.releasedAt - first.releasedAt);

  const pruned = { results: {}, documents: {} };
  let byteCount = 0;
  for (const [key, result] of entriesByRecency) {
    const newPaths = result.paths.filter(path => documents[path] && !pruned.documents[path]);
    const newDocuments = Object.fromEntries(newPaths.map(path => [path, documents[path]]));
    const addedByteCount = estimateByteCount([key, result, newDocuments]);
    if (byteCount + addedByteCount <= MAX_CACHE_BYTES) {
      byteCount += addedByteCount;
      pruned.results[key] = result;
      Object.assign(pruned.documents, newDocuments);
    }
  }
  return pruned;
}
