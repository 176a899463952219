import {
  deleteExpiredImportData,
  IMPORT_STEP_TASK,
  resumeStalledImports,
  runImportStep,
} from '../services/importJobService.js';

const RESUME_STALLED_IMPORTS_TASK = 'resume_stalled_imports';
const DELETE_EXPIRED_IMPORTS_TASK = 'delete_expired_imports';

export const IMPORT_CRON_ITEMS = [
  { task: RESUME_STALLED_IMPORTS_TASK, match: '* * * * *', options: { maxAttempts: 1 } },
  { task: DELETE_EXPIRED_IMPORTS_TASK, match: '*/10 * * * *', options: { maxAttempts: 1 } },
];

export function createImportTasks(dependencies) {
  return {
    [IMPORT_STEP_TASK]: payload => runImportStep(dependencies, payload),
    [RESUME_STALLED_IMPORTS_TASK]: () => resumeStalledImports(dependencies),
    [DELETE_EXPIRED_IMPORTS_TASK]: () => deleteExpiredImportData(dependencies),
  };
}
