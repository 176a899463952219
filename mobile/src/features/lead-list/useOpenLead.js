import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../navigation/routeNames.js';

/** Returns a stable openLead(lead), so that memoized rows do not render again. */
export function useOpenLead() {
  const navigation = useNavigation();
  return useCallback(
    lead => navigation.navigate(ROUTES.leadDetail, { leadId: lead.id }),
    [navigation],
  );
}
