const TARGET_ID_OFFSET = 100_000;

function getCollectionId({ query, documents }) {
  return query
    ? query.structuredQuery.from[0].collectionId
    : documents.documents[0].split('/').at(-2);
}

/**
 * Returns a Playwright route handler for Firestore's listen channel, which all reads share. It
 * renumbers the targets of `collectionIds`, so that the SDK ignores their answers.
 */
export function createReadHolder(collectionIds) {
  const heldTargetIds = new Set();

  function rewriteMessage(json) {
    const message = JSON.parse(json);
    if (message.addTarget && collectionIds.includes(getCollectionId(message.addTarget))) {
      heldTargetIds.add(message.addTarget.targetId);
      message.addTarget.targetId += TARGET_ID_OFFSET;
    } else if (heldTargetIds.has(message.removeTarget)) {
      message.removeTarget += TARGET_ID_OFFSET;
    }
    return JSON.stringify(message);
  }

  return route => {
    const body = route.request().postData();
    if (!body) {
      return route.fallback();
    }
    const fields = [...new URLSearchParams(body)].map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(name.endsWith('___data__') ? rewriteMessage(value) : value)}`,
    );
    return route.fallback({ postData: fields.join('&') });
  };
}
