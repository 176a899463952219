export function createRealtimeServer() {
  return {
    async attach() {},
    async close() {},
  };
}
