import { ErrorState } from '../design-system/components/ErrorState.jsx';
import { ScreenContainer } from '../design-system/components/ScreenContainer.jsx';
import { ScreenScrollView } from '../design-system/components/ScreenScrollView.jsx';
import { AppThemeProvider } from './AppThemeProvider.jsx';

export function RecoveryScreen({ title, message, onRetry }) {
  return (
    <AppThemeProvider>
      <ScreenContainer>
        <ScreenScrollView>
          <ErrorState title={title} message={message} onRetry={onRetry} />
        </ScreenScrollView>
      </ScreenContainer>
    </AppThemeProvider>
  );
}
