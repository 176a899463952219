import { LEAD_STATUS_LABELS } from '@leadlark/domain/labels';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { LEAD_STATUS_TONES } from '../leadOptions.js';

export function LeadStatusBadge({ status }) {
  return <Badge label={LEAD_STATUS_LABELS[status]} tone={LEAD_STATUS_TONES[status]} />;
}
