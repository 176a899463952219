import { createEmitter } from './emitter.js';

/**
 * A PushSender that records each push once its transaction has committed. A subscriber can pass
 * `push.message` to a fake device's `deliverPushMessage`, which triggers `onMessage`.
 */
export function createFakePushSender() {
  const sentPushes = [];
  const emitter = createEmitter();

  return {
    sentPushes,
    subscribe: emitter.subscribe,
    async send(push, { afterCommit }) {
      afterCommit(() => {
        sentPushes.push(push);
        emitter.emit(push);
      });
    },
  };
}
