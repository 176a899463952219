import { Banner } from '../../../design-system/components/Banner.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { describeSkippedLeads } from '../describeSkippedLeads.js';

/** A ConfirmationSheet that also says which leads plan skips. */
export function PlanConfirmationSheet({ plan, ...sheetProps }) {
  const skippedText = describeSkippedLeads(plan);

  return (
    <ConfirmationSheet confirmDisabled={plan.leadCount === 0} {...sheetProps}>
      {skippedText !== '' && <Banner tone="amber" message={skippedText} />}
    </ConfirmationSheet>
  );
}
