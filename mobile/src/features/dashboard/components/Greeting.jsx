import { ROLE_LABELS } from '@leadlark/domain/labels';
import { getFirstName } from '@leadlark/domain/templates';
import { getHours } from 'date-fns/getHours';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { switchOrganization } from '../../organizations/organizationThunks.js';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getSalutation(now) {
  const hour = getHours(now);
  if (hour < AFTERNOON_START_HOUR) {
    return 'Good morning';
  }
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

/** It is a control only for a user who has another organization to switch to. */
function OrganizationPill() {
  const dispatchWithToast = useDispatchWithToast();
  const { id, name } = useSelector(selectOrganization);
  const organizations = useSelector(state => state.session.organizations);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (organizations.length <= 1) {
    return <Badge label={name} tone="violet" />;
  }
  return (
    <>
      <Chip
        label={name}
        aria-label={`${name}, switch organization`}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Organizations"
        options={organizations.map(organization => ({
          value: organization.id,
          label: organization.id === id ? name : organization.name,
          description: ROLE_LABELS[organization.role],
        }))}
        value={id}
        onChange={orgId => dispatchWithToast(switchOrganization(orgId))}
      />
    </>
  );
}

export function Greeting({ now }) {
  const { displayName } = useSelector(selectCurrentMember);

  return (
    <View style={styles.row}>
      <ThemedText variant="bodyBold" color="textSecondary" numberOfLines={1} style={styles.text}>
        {`${getSalutation(now)}, ${getFirstName(displayName)}`}
      </ThemedText>
      <OrganizationPill />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
