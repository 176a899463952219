import { Banner } from '../../../design-system/components/Banner.jsx';
import { formatCount } from '../../../formatting/text.js';

export function UnsyncedLossBanner({ changeCount }) {
  if (changeCount === 0) {
    return null;
  }
  return (
    <Banner tone="red" message={`${formatCount(changeCount, 'unsynced change')} will be lost.`} />
  );
}
