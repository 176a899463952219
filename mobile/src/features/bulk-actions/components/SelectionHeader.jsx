import X from 'lucide-react-native/icons/x';
import { Button } from '../../../design-system/components/Button.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { useIsLargeText } from '../../../design-system/hooks/useIsLargeText.js';
import { formatCount, formatInteger } from '../../../formatting/text.js';

export function SelectionHeader({ selection, resultCount }) {
  const { selectedLeads, areAllSelected, selectAll, selectNone, endSelection } = selection;
  const isLargeText = useIsLargeText();
  const toggleLabel = areAllSelected ? 'Select none' : 'Select all';
  const shortToggleLabel = areAllSelected ? 'None' : 'All';

  return (
    <ScreenHeader
      title={`${formatInteger(selectedLeads.length)} selected`}
      subtitle={`of ${formatCount(resultCount, 'lead')}`}
      backIcon={X}
      backLabel="Cancel selection"
      onBack={endSelection}
      actions={
        <Button
          label={isLargeText ? shortToggleLabel : toggleLabel}
          aria-label={toggleLabel}
          variant="tinted"
          size="small"
          onPress={areAllSelected ? selectNone : selectAll}
        />
      }
    />
  );
}
