import { createAction } from '@reduxjs/toolkit';

/** The payload is the signed-in user's id, or null after sign-out. */
export const accountChanged = createAction('session/accountChanged');
