import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { ActionMenuSheet } from '../../../design-system/components/ActionMenuSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { formatPeriod } from '../periodText.js';
import { shareReportSpreadsheet, shareReportText } from '../reportThunks.js';

export function ShareReportButton({ report }) {
  const [dispatchShare, isSharing] = usePendingAction(useDispatchWithToast());
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const actions = [
    {
      label: 'Short message',
      description: 'The main figures, for a WhatsApp group',
      icon: MessageCircle,
      tone: 'green',
      onPress: () => dispatchShare(shareReportText(report)),
    },
    {
      label: 'Spreadsheet',
      description: 'The whole report, for Excel',
      icon: FileSpreadsheet,
      tone: 'blue',
      onPress: () => dispatchShare(shareReportSpreadsheet(report)),
    },
  ];

  return (
    <>
      <Button
        label="Share"
        icon={Share2}
        variant="tinted"
        size="small"
        loading={isSharing}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionMenuSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Share report"
        subtitle={formatPeriod(report.summary.period)}
        actions={actions}
      />
    </>
  );
}
