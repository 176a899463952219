/** Keeps every line, and also prints errors, which explain a failing test. */
export function createRecordingLogger() {
  const lines = [];
  return {
    lines,
    info: line => lines.push(line),
    warn: line => lines.push(line),
    error: line => {
      lines.push(line);
      console.error(line);
    },
  };
}
