import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Divider } from '../../../design-system/components/Divider.jsx';
import { SelectionMark } from '../../../design-system/components/SelectionMark.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useOnlineRowProps } from '../../sync-status/useOnlineRowProps.js';
import { selectOrganization } from '../organizationSelectors.js';
import { switchOrganization } from '../organizationThunks.js';
import { CreateOrganizationSheet } from './CreateOrganizationSheet.jsx';
import { JoinOrganizationSheet } from './JoinOrganizationSheet.jsx';
import { OrganizationRow } from './OrganizationRow.jsx';

/** The active organization's row, which opens the list of the user's organizations. */
export function OrganizationSwitcher() {
  const { colors } = useTheme();
  const dispatchWithToast = useDispatchWithToast();
  const onlineRowProps = useOnlineRowProps();
  const activeOrganization = useSelector(selectOrganization);
  const organizations = useSelector(state => state.session.organizations);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openOrganization(orgId) {
    closeSheet();
    dispatchWithToast(switchOrganization(orgId));
  }

  return (
    <>
      <OrganizationRow
        orgId={activeOrganization.id}
        aria-label="Switch organization"
        aria-valuetext={activeOrganization.name}
        showChevron={false}
        trailing={<ChevronsUpDown size={18} color={colors.textAccent} />}
        onPress={() => setOpenSheet('list')}
      />
      <BottomSheet
        visible={openSheet === 'list'}
        onClose={closeSheet}
        title="Organizations"
        padded={false}
      >
        {organizations.map(({ id }) => (
          <OrganizationRow
            key={id}
            orgId={id}
            role="radio"
            aria-checked={id === activeOrganization.id}
            showChevron={false}
            trailing={<SelectionMark round checked={id === activeOrganization.id} />}
            onPress={() => openOrganization(id)}
          />
        ))}
        <Divider />
        <SettingsRow
          label="Create organization"
          icon={Plus}
          onPress={() => setOpenSheet('create')}
          {...onlineRowProps}
        />
        <SettingsRow
          label="Join with code"
          icon={KeyRound}
          onPress={() => setOpenSheet('join')}
          {...onlineRowProps}
        />
      </BottomSheet>
      <CreateOrganizationSheet visible={openSheet === 'create'} onClose={closeSheet} />
      <JoinOrganizationSheet visible={openSheet === 'join'} onClose={closeSheet} />
    </>
  );
}
