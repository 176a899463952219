import { applySummaryTime } from '@leadlark/domain/dailySummary';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { DateTimeDialog } from '../../../design-system/components/DateTimeDialog.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatTime } from '../../../formatting/dates.js';

/** value and the argument of onChange have the format `HH:mm`. */
export function SummaryTimeRow({ value, onChange }) {
  const [dialogValue, setDialogValue] = useState(null);

  function handleConfirm(date) {
    setDialogValue(null);
    onChange(formatTime(date));
  }

  return (
    <>
      <SettingsRow
        label="Summary time"
        value={value}
        icon={Clock}
        tone="amber"
        onPress={() => setDialogValue(applySummaryTime(new Date(), value))}
      />
      {dialogValue && (
        <DateTimeDialog
          mode="time"
          value={dialogValue}
          onConfirm={handleConfirm}
          onCancel={() => setDialogValue(null)}
        />
      )}
    </>
  );
}
