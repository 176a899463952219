import { LEAD_SOURCE_LABELS } from '@leadlark/domain/labels';
import { useNavigation } from '@react-navigation/native';
import { formatDate } from '../../../formatting/dates.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { LeadSummaryRow } from '../../leads/components/LeadSummaryRow.jsx';

export function DuplicateLeadRow({ lead, now }) {
  const navigation = useNavigation();

  return (
    <LeadSummaryRow
      lead={lead}
      description={`${LEAD_SOURCE_LABELS[lead.source]} · ${formatDate(lead.createdAt, now)}`}
      onPress={() => navigation.navigate(ROUTES.leadDetail, { leadId: lead.id })}
    />
  );
}
