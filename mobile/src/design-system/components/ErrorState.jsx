import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState.jsx';

export function ErrorState({ title = 'Something went wrong', onRetry, ...emptyStateProps }) {
  const action = onRetry && { label: 'Try again', icon: RefreshCw, onPress: onRetry };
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
