import Share2 from 'lucide-react-native/icons/share-2';
import { Button } from '../../../design-system/components/Button.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { exportLeads } from '../exportThunks.js';

function waitForAnimationFrame() {
  return new Promise(resolve => requestAnimationFrame(resolve));
}

export function ExportButton({ leads, fileFormat }) {
  const dispatchWithToast = useDispatchWithToast();
  const [startExport, isExporting] = usePendingAction(async () => {
    // The progress state must be drawn before the export blocks the thread. The first callback runs
    // before that frame and the second after it. The spinner is native, so it keeps turning.
    await waitForAnimationFrame();
    await waitForAnimationFrame();
    await dispatchWithToast(exportLeads(leads, fileFormat));
  });
  const countText = formatCount(leads.length, 'lead');

  return (
    <Button
      label={isExporting ? `Preparing ${countText}…` : `Export ${countText}`}
      icon={Share2}
      size="large"
      onPress={startExport}
    />
  );
}
