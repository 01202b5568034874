import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { OverlayHost, SnackbarProvider } from './components';
import { AppErrorBoundary } from './errors/AppErrorBoundary';
import { useSetting } from './features/profile/settingsSlice';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/ServicesContext';
import { StoreProvider } from './store/StoreProvider';
import { ThemeProvider } from './theme';

function ThemedApp({ navigationRef }) {
  const [appearance] = useSetting('appearance');
  return (
    <ThemeProvider appearance={appearance}>
      {/* Provides the safe-area insets unless an ancestor does. */}
      <PaperProvider>
        <SnackbarProvider>
          <OverlayHost>
            <AppErrorBoundary>
              <RootNavigator navigationRef={navigationRef} />
            </AppErrorBoundary>
          </OverlayHost>
        </SnackbarProvider>
      </PaperProvider>
    </ThemeProvider>
  );
}

/** `navigationRef` is optional, and lets the entry point navigate from outside the tree. */
export default function App({ services, navigationRef }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <StoreProvider storage={services.storage}>
            <ThemedApp navigationRef={navigationRef} />
          </StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
