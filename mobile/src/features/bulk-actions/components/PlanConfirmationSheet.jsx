import { Banner } from '../../../design-system/components/Banner.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { describeSkippedLeads } from '../describeSkippedLeads.js';

/** A ConfirmationSheet that also says which leads plan skips. */
export function PlanConfirmationSheet({ plan, title, ...sheetProps }) {
  const skippedText = describeSkippedLeads(plan);
  const isEmpty = plan.leadCount === 0;

  return (
    <ConfirmationSheet
      title={isEmpty ? 'Nothing to change' : title}
      confirmDisabled={isEmpty}
      {...sheetProps}
    >
      {skippedText !== '' && <Banner tone="amber" message={skippedText} />}
    </ConfirmationSheet>
  );
}
