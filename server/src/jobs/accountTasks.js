export function createAccountTasks() {
  return {};
}
