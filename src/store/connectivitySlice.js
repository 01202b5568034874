import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

const connectivitySlice = createSlice({
  name: 'connectivity',
  // Online until shown otherwise, so that the banner does not flash at launch.
  initialState: { isDeviceConnected: true, isBackendReachable: true },
  reducers: {
    deviceConnectionChanged(state, { payload }) {
      state.isDeviceConnected = payload;
    },
    backendReachabilityChanged(state, { payload }) {
      state.isBackendReachable = payload;
    },
  },
});

export const { deviceConnectionChanged, backendReachabilityChanged } = connectivitySlice.actions;
export const connectivityReducer = connectivitySlice.reducer;

export function selectIsOffline({ connectivity }) {
  return !connectivity.isDeviceConnected || !connectivity.isBackendReachable;
}

export function useIsOffline() {
  return useSelector(selectIsOffline);
}
