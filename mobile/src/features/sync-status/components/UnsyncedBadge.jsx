import { useSelector } from 'react-redux';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { formatInteger } from '../../../formatting/text.js';
import { selectTotalUnsyncedCount } from '../../../sync/syncSelectors.js';
import { selectNeedsSyncReview } from '../syncStatusSelectors.js';

/** Counts the unsynced changes of all the user's organizations. */
export function UnsyncedBadge() {
  const unsyncedCount = useSelector(selectTotalUnsyncedCount);
  const needsReview = useSelector(selectNeedsSyncReview);
  if (unsyncedCount === 0) {
    return null;
  }
  return (
    <Badge
      label={`${formatInteger(unsyncedCount)} unsynced`}
      tone={needsReview ? 'red' : 'amber'}
    />
  );
}
