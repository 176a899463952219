import { useSelector } from 'react-redux';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { formatCount } from '../../../formatting/text.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { listWithDependents } from '../../../sync/outboxEntries.js';
import { discardOutboxEntries } from '../../../sync/outboxThunks.js';
import { selectOutboxEntries } from '../../../sync/recordSelectors.js';
import { discardRecoveredRecords } from '../../../sync/recoveryThunks.js';
import { selectRecoveredRecords } from '../../../sync/syncSelectors.js';

function DiscardSheet({ discardThunk, onClose, ...sheetProps }) {
  const dispatchWithToast = useDispatchWithToast();

  async function handleConfirm() {
    if (await dispatchWithToast(discardThunk)) {
      onClose();
    }
  }

  return (
    <ConfirmationSheet
      confirmLabel="Discard"
      cancelLabel="Keep"
      destructive
      onConfirm={handleConfirm}
      onClose={onClose}
      {...sheetProps}
    />
  );
}

function countDependents(entries, entryIds) {
  const entryIdSet = new Set(entryIds);
  const isSelected = entry => entryIdSet.has(entry.id);
  return listWithDependents(entries, isSelected).filter(entry => !isSelected(entry)).length;
}

/** selection is `{ orgId, entryIds }`, or null while the sheet is closed. */
export function DiscardEntriesSheet({ selection, onClose }) {
  const { orgId, entryIds = [] } = selection ?? {};
  const entries = useSelector(state => selectOutboxEntries(state, orgId));
  const dependentCount = selection ? countDependents(entries, entryIds) : 0;
  const dependentText =
    dependentCount > 0
      ? ` ${formatCount(dependentCount, 'related change')} will be discarded too.`
      : '';

  return (
    <DiscardSheet
      visible={selection !== null}
      onClose={onClose}
      title={`Discard ${formatCount(entryIds.length, 'change')}?`}
      message={`What has not reached the server will be lost.${dependentText}`}
      discardThunk={discardOutboxEntries(entryIds, orgId)}
    />
  );
}

/** orgId is null while the sheet is closed. */
export function DiscardRecoveredSheet({ orgId, onClose }) {
  const recordCount = useSelector(state => selectRecoveredRecords(state, orgId).length);

  return (
    <DiscardSheet
      visible={orgId !== null}
      onClose={onClose}
      title={`Discard ${formatCount(recordCount, 'record')}?`}
      message="This phone may have the only copy. This cannot be undone."
      discardThunk={discardRecoveredRecords(orgId)}
    />
  );
}
