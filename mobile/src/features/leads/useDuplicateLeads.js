import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../app/deviceSlice.js';
import { useThunkResult } from '../../hooks/useThunkResult.js';
import { selectMembersByUserId } from '../organizations/organizationSelectors.js';
import { selectLeads, selectLeadsById } from './leadSelectors.js';
import { fetchDuplicateMatches } from './leadThunks.js';

/**
 * Returns `[{ leadId, name, assigneeDisplayName }]` for the E.164 number phone: the cached leads at
 * once, then the server's matches outside the user's scope, whose name is null. The warning is only
 * advice, so a failed request is not reported.
 */
export function useDuplicateLeads(phone) {
  const leads = useSelector(state => selectLeads(state));
  const leadsById = useSelector(state => selectLeadsById(state));
  const membersByUserId = useSelector(selectMembersByUserId);
  const isOnline = useSelector(selectIsDeviceOnline);
  const createThunk = useCallback(() => fetchDuplicateMatches(phone), [phone]);
  const { data: serverMatches } = useThunkResult(createThunk, isOnline);

  return useMemo(() => {
    const cachedMatches = leads
      .filter(lead => lead.phone === phone)
      .map(({ id, name, assigneeId }) => ({
        leadId: id,
        name,
        assigneeDisplayName: membersByUserId.get(assigneeId)?.displayName ?? null,
      }));
    // For a cached lead, the cache also knows the edits that the server has not received.
    const uncachedMatches = (serverMatches ?? [])
      .filter(match => !leadsById.has(match.leadId))
      .map(match => ({ ...match, name: null }));
    return [...cachedMatches, ...uncachedMatches];
  }, [leads, leadsById, membersByUserId, phone, serverMatches]);
}
