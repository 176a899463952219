import { sortByDueAt } from '@leadlark/domain/calendar';
import { createLeadSorter } from '@leadlark/domain/leadSort';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../navigation/routeNames.js';

function listLeadIds({ leads, followUps }) {
  if (leads) {
    const sortLeads = createLeadSorter();
    return sortLeads(leads, 'created').map(lead => lead.id);
  }
  return Array.from(new Set(sortByDueAt(followUps).map(followUp => followUp.leadId)));
}

/**
 * Returns createDrillDown({ title, subtitle?, leads or followUps }). Its result is a press handler
 * that opens those leads, or undefined when there are none, so that a zero is not a button.
 */
export function useDrillDown() {
  const navigation = useNavigation();

  return function createDrillDown({ title, subtitle, ...records }) {
    if ((records.leads ?? records.followUps).length === 0) {
      return undefined;
    }
    return () =>
      navigation.navigate(ROUTES.leadSubset, { title, subtitle, leadIds: listLeadIds(records) });
  };
}
