import { accountChanged } from './accountChanged';

/**
 * Binds a slice to one account. Its state records `ownerId`, resets when another account or none
 * is signed in, and ignores late actions while signed out.
 */
export function withAccountOwnership(reducer) {
  const initialState = { ...reducer(undefined, { type: 'initialize' }), ownerId: null };
  return (state = initialState, action) => {
    if (accountChanged.match(action)) {
      return action.payload === state.ownerId
        ? state
        : { ...initialState, ownerId: action.payload };
    }
    return state.ownerId === null ? state : reducer(state, action);
  };
}
