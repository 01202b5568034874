import { createSelector } from '@reduxjs/toolkit';
import { useCallback, useContext, useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { QueryRegistryContext } from './QueryRegistryContext';

/** Keeps a descriptor's result in the store up to date, without rendering when it changes. */
export function useSubscription(descriptor) {
  const registry = useContext(QueryRegistryContext);
  const key = descriptor?.key;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` identifies `descriptor`.
  useEffect(() => (key ? registry.subscribe(descriptor) : undefined), [registry, key]);
}

function useQueryStatus(key, data) {
  const registry = useContext(QueryRegistryContext);
  const error = useSelector(state => state.cache.errors[key]);
  const retry = useCallback(() => registry.retry(key), [registry, key]);
  return { data, error, retry, isLoading: Boolean(key) && data === undefined && !error };
}

export const selectQueryDocuments = createSelector(
  [(state, key) => state.cache.content.results[key], state => state.cache.content.documents],
  (result, documents) => result?.paths.map(path => documents[path]).filter(Boolean),
);

/**
 * Subscribes to `{ key, createQuery(firestore) }`, or to nothing when `descriptor` is null. `key`
 * must contain every argument of the query. Returns `{ data, isLoading, error, retry }`, where
 * `data` is the last known list of documents, or undefined if it has never been loaded.
 */
export function useLiveQuery(descriptor) {
  useSubscription(descriptor);
  const key = descriptor?.key;
  const data = useSelector(state => selectQueryDocuments(state, key), shallowEqual);
  return useQueryStatus(key, data);
}

/** Like `useLiveQuery`, for one document. `data` is null when it is absent or not readable. */
export function useLiveDocument(path) {
  useSubscription(path ? { key: path, path } : null);
  const data = useSelector(
    ({ cache: { content } }) => content.documents[path] ?? (content.results[path] && null),
  );
  return useQueryStatus(path, data);
}
