import {
  deleteExpiredImportData,
  IMPORT_STEP_TASK,
  resumeStalledImports,
  runImportStep,
} from '../services/importJobService.js';

export const IMPORT_CRON_ITEMS = [
  { task: 'resumeStalledImports', match: '* * * * *', options: { maxAttempts: 1 } },
  { task: 'deleteExpiredImportData', match: '*/10 * * * *', options: { maxAttempts: 1 } },
];

export function createImportTasks(dependencies) {
  return {
    [IMPORT_STEP_TASK]: payload => runImportStep(dependencies, payload),
    resumeStalledImports: () => resumeStalledImports(dependencies),
    deleteExpiredImportData: () => deleteExpiredImportData(dependencies),
  };
}
