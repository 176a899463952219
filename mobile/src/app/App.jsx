import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { getErrorMessage } from '../api/errorMessages.js';
import { RootNavigator } from '../navigation/RootNavigator.jsx';
import { useDeepLinks } from '../navigation/useDeepLinks.js';
import { AppThemeProvider } from './AppThemeProvider.jsx';
import { ErrorBoundary } from './ErrorBoundary.jsx';
import { loadStoredState } from './lifecycleThunks.js';
import { RecoveryScreen } from './RecoveryScreen.jsx';
import { RuntimeContext, useRuntime } from './RuntimeContext.js';

function AppContent() {
  const dispatch = useDispatch();
  const { splashScreen } = useRuntime().services;
  const status = useSelector(state => state.session.status);
  const startErrorCode = useSelector(state => state.session.startErrorCode);
  const hasStarted = status !== 'starting';
  useDeepLinks();

  useEffect(() => {
    if (hasStarted) {
      splashScreen.hide();
    }
  }, [hasStarted, splashScreen]);

  // The splash screen stays until the stored theme is known, so the first frame has the right colours.
  if (!hasStarted) {
    return null;
  }
  if (status === 'startFailed') {
    return (
      <RecoveryScreen
        title="Leadlark couldn't start"
        message={getErrorMessage({ code: startErrorCode })}
        onRetry={() => dispatch(loadStoredState())}
      />
    );
  }
  // Sheets render inside AppThemeProvider, so the boundary has to be outside it.
  return (
    <ErrorBoundary>
      <AppThemeProvider>
        <RootNavigator />
      </AppThemeProvider>
    </ErrorBoundary>
  );
}

/** Must be inside a SafeAreaProvider. */
export function App({ runtime }) {
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <AppContent />
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
