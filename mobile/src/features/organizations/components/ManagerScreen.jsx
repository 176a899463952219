import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { selectCanManage } from '../organizationSelectors.js';

/** A stack screen for owners and managers. A sync can change the user's role while it is open. */
export function ManagerScreen({ title, children, ...headerProps }) {
  const navigation = useNavigation();
  const canManage = useSelector(selectCanManage);

  return (
    <ScreenContainer>
      <ScreenHeader title={title} onBack={navigation.goBack} {...(canManage && headerProps)} />
      {canManage ? (
        children
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon={Lock}
            title="Not available"
            message="Only the owner and managers can open this screen."
          />
        </ScreenScrollView>
      )}
    </ScreenContainer>
  );
}
