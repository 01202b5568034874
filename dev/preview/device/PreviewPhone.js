import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../../src/App.js';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MAX_HOME_BUTTON_HEIGHT = 600;

/** The app with a phone's safe-area insets, under its status bar and home indicator. */
export function PreviewPhone(appProps) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height > MAX_HOME_BUTTON_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <App {...appProps} />
        <div
          className="system-bars"
          style={{ '--inset-top': `${insets.top}px`, '--inset-bottom': `${insets.bottom}px` }}
        />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
