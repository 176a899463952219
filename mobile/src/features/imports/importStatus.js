import { formatCount, formatInteger } from '../../formatting/text.js';

export function isImportActive({ status }) {
  return status === 'running' || status === 'undoing';
}

export function canUndoImport({ status, importedCount }) {
  return (status === 'completed' || status === 'failed') && importedCount > 0;
}

function getProgressCounts(leadImport) {
  const { importedCount, skippedCount, failedCount, removedCount, keptCount } = leadImport;
  return leadImport.status === 'undoing'
    ? { doneCount: removedCount + keptCount, totalCount: importedCount }
    : { doneCount: importedCount + skippedCount + failedCount, totalCount: leadImport.rowCount };
}

export function calculateImportProgress(leadImport) {
  const { doneCount, totalCount } = getProgressCounts(leadImport);
  return doneCount / totalCount;
}

export function describeImportProgress(leadImport) {
  const { doneCount, totalCount } = getProgressCounts(leadImport);
  const unit = leadImport.status === 'undoing' ? 'lead' : 'row';
  return `${formatInteger(doneCount)} of ${formatCount(totalCount, unit)}`;
}

export function describeImportStatus({ status, importedCount }) {
  return {
    running: 'Importing',
    completed:
      importedCount > 0 ? `${formatCount(importedCount, 'lead')} imported` : 'No new leads',
    undoing: 'Undoing',
    undone: 'Import undone',
    failed: 'Import stopped',
  }[status];
}
