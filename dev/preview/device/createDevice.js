import { configureStore, createSlice, nanoid } from '@reduxjs/toolkit';
import { DEFAULT_DEVICE_SETTINGS } from '../deviceSettings.js';

/**
 * The simulated phone that the stand-in services share. The dev panel and screenshot scenarios
 * drive it as `window.device`. Its `entries` are what the app displayed, scheduled or shared.
 */
export function createDevice(settings) {
  const { actions, reducer } = createSlice({
    name: 'device',
    initialState: { settings: { ...DEFAULT_DEVICE_SETTINGS, ...settings }, entries: [] },
    reducers: {
      updateSettings(state, { payload }) {
        Object.assign(state.settings, payload);
      },
      addEntry(state, { payload }) {
        state.entries = [payload, ...state.entries.filter(entry => entry.id !== payload.id)];
      },
      removeEntry(state, { payload }) {
        state.entries = state.entries.filter(entry => entry.id !== payload);
      },
    },
  });
  const store = configureStore({ reducer, devTools: false });
  const events = new EventTarget();

  function emit(type, detail) {
    events.dispatchEvent(new CustomEvent(type, { detail }));
  }

  function addListener(type, listener) {
    const handleEvent = event => listener(event.detail);
    events.addEventListener(type, handleEvent);
    return () => events.removeEventListener(type, handleEvent);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    updateSettings: changes => store.dispatch(actions.updateSettings({ ...changes })),
    addEntry: entry =>
      store.dispatch(actions.addEntry({ id: nanoid(), time: Date.now(), ...entry })),
    removeEntry: id => store.dispatch(actions.removeEntry(id)),
    openLink: url => emit('link', url),
    onLink: listener => addListener('link', listener),
    pressNotification: data => emit('press', data),
    onNotificationPress: listener => addListener('press', listener),
  };
}
