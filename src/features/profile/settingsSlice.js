import { createSlice } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

// Settings belong to the phone, so they survive sign-out. Keep nothing personal here.
const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    appearance: 'system',
    isLocationEnabled: false,
    hasPromptedForNotifications: false,
    areRemindersEnabled: true,
    areChatNotificationsEnabled: true,
  },
  reducers: {
    settingChanged(state, { payload: { name, value } }) {
      state[name] = value;
    },
  },
});

export const settingsReducer = settingsSlice.reducer;

/** Returns `[value, setValue]` for a key of the slice's state. */
export function useSetting(name) {
  const dispatch = useDispatch();
  const value = useSelector(state => state.settings[name]);
  return [
    value,
    newValue => dispatch(settingsSlice.actions.settingChanged({ name, value: newValue })),
  ];
}
