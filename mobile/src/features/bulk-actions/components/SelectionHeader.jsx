import X from 'lucide-react-native/icons/x';
import { Button } from '../../../design-system/components/Button.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { formatCount, formatInteger } from '../../../formatting/text.js';

export function SelectionHeader({ selection, resultCount }) {
  const { selectedLeads, areAllSelected, selectAll, selectNone, endSelection } = selection;

  return (
    <ScreenHeader
      title={`${formatInteger(selectedLeads.length)} selected`}
      subtitle={`of ${formatCount(resultCount, 'lead')}`}
      backIcon={X}
      backLabel="Cancel selection"
      onBack={endSelection}
      actions={
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          variant="tinted"
          size="small"
          onPress={areAllSelected ? selectNone : selectAll}
        />
      }
    />
  );
}
