import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages.js';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { ErrorState } from '../../../design-system/components/ErrorState.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';

/** Replaces the content until useServerData has data. Offline, the screen's OfflineBanner explains. */
export function ServerDataFallback({ error, errorMessages, ...errorStateProps }) {
  const isOnline = useSelector(selectIsDeviceOnline);

  if (!isOnline) {
    return null;
  }
  if (error) {
    return <ErrorState message={getErrorMessage(error, errorMessages)} {...errorStateProps} />;
  }
  return <LoadingSkeleton rowCount={2} />;
}
