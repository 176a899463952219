import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { createEmptyRegistry, planReconciliation } from './reconciliationPlan.js';
import { createTaskQueue } from './taskQueue.js';

const REGISTRY_KEY = 'notificationRegistry';

/** The library refuses a trigger time that has passed by the time it validates it. */
const MIN_TRIGGER_DELAY_MS = 2000;
/** How long after a trigger's time its slot is refilled. */
const REFILL_DELAY_MS = 5000;
/** Also retries a failure, and follows a change of the device's clock. */
const MAX_RUN_INTERVAL_MS = 5 * 60 * 1000;

/** Makes the native calls of plan. Returns the ids whose call failed; one failure stops no other. */
async function executePlan(notifications, plan) {
  const failedIds = [];

  async function attemptCall(id, callService) {
    try {
      await callService();
    } catch (error) {
      logUnexpectedError(error);
      failedIds.push(id);
    }
  }

  for (const id of plan.idsToCancel) {
    await attemptCall(id, () => notifications.cancelNotification(id));
  }
  for (const notification of plan.notificationsToDisplay) {
    await attemptCall(notification.id, () => notifications.displayNotification(notification));
  }
  for (const notification of plan.notificationsToSchedule) {
    const triggerAt = Math.max(notification.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS);
    await attemptCall(notification.id, () =>
      notifications.scheduleNotification({ ...notification, triggerAt }),
    );
  }
  return failedIds;
}

/**
 * Keeps the system's triggers and tray equal to what getInput() implies, one run at a time. While
 * getInput() is null, nothing is changed. onFinished({ hasFailed }) is called after each run.
 */
export function createReconciler({ notifications, deviceStore, getInput, onFinished }) {
  const enqueueTask = createTaskQueue();
  let registry = null;
  let failedIds = [];
  // Android can remove alarms while the library still lists them, so each process and each change of
  // input.systemSettingsKey schedules everything again.
  let armedSettingsKey = null;
  let timer = null;
  let isStopped = false;

  async function removeNotifications() {
    await notifications.cancelAllNotifications();
    await deviceStore.removeValue(REGISTRY_KEY);
    registry = null;
    armedSettingsKey = null;
  }

  async function loadRegistry(userId) {
    if (registry === null) {
      await notifications.initialize();
      registry = await deviceStore.readValue(REGISTRY_KEY);
    }
    if (registry && registry.userId !== userId) {
      await removeNotifications();
    }
    registry ??= createEmptyRegistry(userId);
  }

  /** Reminders must work on a full disk, so a failed write leaves the registry in memory only. */
  async function saveRegistry(updatedRegistry) {
    if (JSON.stringify(updatedRegistry) !== JSON.stringify(registry)) {
      registry = updatedRegistry;
      await deviceStore.writeValue(REGISTRY_KEY, registry).catch(logUnexpectedError);
    }
  }

  async function applyInput(input, pushNotifications) {
    await loadRegistry(input.userId);
    const now = new Date().toISOString();
    const shouldRearm = input.systemSettingsKey !== armedSettingsKey || failedIds.length > 0;
    const hasElapsed = registry.scheduled.some(({ triggerAt }) => triggerAt <= Date.parse(now));
    const triggerIds = shouldRearm || hasElapsed ? await notifications.getScheduledIds() : [];
    const plan = planReconciliation(input, registry, {
      now,
      unfiredIds: [...triggerIds, ...failedIds],
      pushNotifications,
      shouldRearm,
    });
    failedIds = await executePlan(notifications, plan);
    armedSettingsKey = input.systemSettingsKey;
    const delivered = plan.registry.delivered.filter(({ id }) => !failedIds.includes(id));
    await saveRegistry({ ...plan.registry, delivered });
  }

  function scheduleNextRun() {
    const delays = (registry?.scheduled ?? [])
      .map(({ triggerAt }) => triggerAt + REFILL_DELAY_MS - Date.now())
      .filter(delay => delay > 0);
    timer = setTimeout(reconcileSchedule, Math.min(MAX_RUN_INTERVAL_MS, ...delays));
  }

  async function runReconciliation() {
    clearTimeout(timer);
    const input = getInput();
    if (isStopped || !input) {
      return;
    }
    try {
      await applyInput(input, []);
      onFinished({ hasFailed: failedIds.length > 0 });
    } catch (error) {
      logUnexpectedError(error);
      onFinished({ hasFailed: true });
    }
    if (!isStopped) {
      scheduleNextRun();
    }
  }

  /** Resolves after a run that started after this call. Never rejects. */
  function reconcileSchedule() {
    return enqueueTask(runReconciliation);
  }

  /** Displays notification unless it is a duplicate. Resolves to false if it has to be sent again. */
  function displayPushNotification(notification) {
    return enqueueTask(async () => {
      const input = getInput();
      if (isStopped || input?.userId !== notification.data.userId) {
        return false;
      }
      await applyInput(input, [notification]);
      return !failedIds.includes(notification.id);
    });
  }

  /** Resolves once the current run has finished. */
  function stop() {
    isStopped = true;
    return enqueueTask(() => clearTimeout(timer));
  }

  return {
    reconcileSchedule,
    displayPushNotification,
    removeNotifications: () => enqueueTask(removeNotifications),
    stop,
  };
}
