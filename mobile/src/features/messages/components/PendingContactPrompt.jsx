export function PendingContactPrompt() {
  return null;
}
