import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { ServerDataFallback } from '../../sync-status/components/ServerDataFallback.jsx';
import { EnquiryFormCard } from '../components/EnquiryFormCard.jsx';
import { useCaptureTokens } from '../useCaptureTokens.js';

function EnquiryFormList({ isOnline }) {
  const { captureTokens, error, reload, createToken, changeAssignees, revokeToken } =
    useCaptureTokens();
  const createAction = { icon: Plus, disabled: !isOnline, onPress: createToken };

  if (!captureTokens && !isOnline) {
    return (
      <EmptyState
        icon={Globe}
        tone="slate"
        title="Forms need a connection"
        message="Their links appear here as soon as you are back online."
      />
    );
  }
  if (!captureTokens) {
    return <ServerDataFallback title="Couldn't load your forms" error={error} onRetry={reload} />;
  }
  if (captureTokens.length === 0) {
    return (
      <EmptyState
        icon={Globe}
        title="Let leads come to you"
        message="Share a link or put the form on your website. Each enquiry arrives as a lead, with an alert."
        action={{ label: 'Create form', ...createAction }}
      />
    );
  }
  // Oldest first, so that a new form appears where its button was pressed.
  return (
    <>
      {captureTokens.toReversed().map(captureToken => (
        <EnquiryFormCard
          key={captureToken.id}
          captureToken={captureToken}
          onChangeAssignees={assigneeIds => changeAssignees(captureToken.id, assigneeIds)}
          onRevoke={() => revokeToken(captureToken.id)}
        />
      ))}
      <Button label="Create another form" variant="text" {...createAction} />
    </>
  );
}

export function WebsiteFormScreen() {
  const isOnline = useSelector(selectIsDeviceOnline);

  return (
    <ManagerScreen title="Website form">
      <ScreenScrollView>
        {!isOnline && (
          <OfflineBanner consequence="Your forms still take enquiries. Reconnect to manage them." />
        )}
        <EnquiryFormList isOnline={isOnline} />
      </ScreenScrollView>
    </ManagerScreen>
  );
}
