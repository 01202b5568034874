import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

// `results` maps a query key to the paths of its documents, and `documents` holds each document
// once, so a document seen in one list opens anywhere else. `errors` is not persisted.
const createInitialState = () => ({ content: { results: {}, documents: {} }, errors: {} });

const cacheSlice = createSlice({
  name: 'cache',
  initialState: createInitialState,
  reducers: {
    /** `documentsByPath` holds the changed documents; null marks an absent one. */
    resultReceived(state, { payload: { key, paths, documentsByPath, hasMore } }) {
      const previousDocuments = original(state).content.documents;
      for (const [path, document] of Object.entries(documentsByPath)) {
        if (document === null) {
          delete state.content.documents[path];
        } else if (!isEqual(previousDocuments[path], document)) {
          // An unchanged document keeps its identity, so its row does not render again.
          state.content.documents[path] = document;
        }
      }
      state.content.results[key] = { paths, hasMore, releasedAt: null };
      delete state.errors[key];
    },
    queryFailed(state, { payload: { key, code } }) {
      state.errors[key] = { code };
    },
    queryRetried(state, { payload: key }) {
      delete state.errors[key];
    },
    queryReleased(state, { payload: { key, releasedAt } }) {
      if (state.content.results[key]) {
        state.content.results[key].releasedAt = releasedAt;
      }
      delete state.errors[key];
    },
    /** Also removes the result's documents, except those that another result refers to. */
    resultRemoved(state, { payload: key }) {
      const { [key]: removedResult, ...otherResults } = original(state).content.results;
      const sharedPaths = new Set(Object.values(otherResults).flatMap(result => result.paths));
      for (const path of removedResult?.paths ?? []) {
        if (!sharedPaths.has(path)) {
          delete state.content.documents[path];
        }
      }
      delete state.content.results[key];
    },
    cacheCleared(state) {
      Object.assign(state, createInitialState());
    },
  },
});

export const {
  resultReceived,
  queryFailed,
  queryRetried,
  queryReleased,
  resultRemoved,
  cacheCleared,
} = cacheSlice.actions;
export const cacheReducer = cacheSlice.reducer;
