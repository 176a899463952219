import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState.jsx';

export function ErrorState({
  title = 'Something went wrong',
  onRetry,
  retryLabel = 'Try again',
  ...emptyStateProps
}) {
  const action = onRetry && { label: retryLabel, icon: RefreshCw, onPress: onRetry };
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="red"
      title={title}
      action={action}
      {...emptyStateProps}
    />
  );
}
