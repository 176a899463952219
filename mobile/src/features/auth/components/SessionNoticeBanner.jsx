import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { formatCount } from '../../../formatting/text.js';
import { noticeDismissed } from '../sessionSlice.js';

function describeNotice({ reason, organizationName, discardedCount }) {
  if (reason === 'session_expired') {
    return 'Your session has ended. Sign in again to continue; your changes are still on this phone.';
  }
  const cause =
    reason === 'membership_deactivated'
      ? `Your access to ${organizationName} was turned off.`
      : `You are no longer a member of ${organizationName}.`;
  if (discardedCount === 0) {
    return cause;
  }
  const changes = formatCount(discardedCount, 'unsynced change was', 'unsynced changes were');
  return `${cause} ${changes} discarded.`;
}

export function SessionNoticeBanner() {
  const dispatch = useDispatch();
  const notice = useSelector(state => state.session.notice);
  if (!notice) {
    return null;
  }
  return (
    <Banner
      tone="amber"
      message={describeNotice(notice)}
      action={{ label: 'OK', onPress: () => dispatch(noticeDismissed()) }}
    />
  );
}
