import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { formatCount } from '../../../formatting/text.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectIsSolo } from '../../organizations/organizationSelectors.js';
import { useDuplicateLeads } from '../useDuplicateLeads.js';

function describeMatch({ name, assigneeDisplayName }, { isSolo }) {
  if (name === null) {
    return assigneeDisplayName ? `a lead assigned to ${assigneeDisplayName}` : 'an unassigned lead';
  }
  return assigneeDisplayName && !isSolo ? `${name} (assigned to ${assigneeDisplayName})` : name;
}

/** Warns when a lead other than leadId has the E.164 number phone. */
export function DuplicateWarning({ phone, leadId }) {
  const navigation = useNavigation();
  const isSolo = useSelector(selectIsSolo);
  const [match, ...otherMatches] = useDuplicateLeads(phone).filter(
    candidate => candidate.leadId !== leadId,
  );

  if (!match) {
    return null;
  }
  const othersText =
    otherMatches.length > 0 ? ` and ${formatCount(otherMatches.length, 'other lead')}` : '';
  return (
    <Banner
      tone="amber"
      title="Possible duplicate"
      message={`Same number as ${describeMatch(match, { isSolo })}${othersText}. You can still save.`}
      action={{
        label: 'View lead',
        onPress: () => navigation.push(ROUTES.leadDetail, { leadId: match.leadId }),
      }}
    />
  );
}
