export const IMPORT_CRON_ITEMS = [];

export function createImportTasks() {
  return {};
}
