import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useAndroidBack } from '../../design-system/hooks/useAndroidBack.js';

/**
 * Holds the selection among leads, which are those listed. selectedLeads omits a selected lead while
 * it is not listed, so that an action never changes a lead that a filter hides.
 */
export function useLeadSelection(leads) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const isFocused = useIsFocused();
  const isSelecting = selectedIds !== null;

  const selectedLeads = useMemo(
    () => (selectedIds ? leads.filter(lead => selectedIds.has(lead.id)) : []),
    [leads, selectedIds],
  );

  const toggleLead = useCallback(lead => {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      if (ids.has(lead.id)) {
        ids.delete(lead.id);
      } else {
        ids.add(lead.id);
      }
      return ids;
    });
  }, []);

  const endSelection = () => setSelectedIds(null);
  useAndroidBack(isSelecting && isFocused, endSelection);

  return {
    isSelecting,
    selectedIds,
    selectedLeads,
    areAllSelected: leads.length > 0 && selectedLeads.length === leads.length,
    toggleLead,
    selectAll: () => setSelectedIds(new Set(leads.map(lead => lead.id))),
    selectNone: () => setSelectedIds(new Set()),
    endSelection,
  };
}
