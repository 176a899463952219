import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectIsAppActive } from '../app/deviceSlice.js';
import {
  selectMembers,
  selectOrganization,
} from '../features/organizations/organizationSelectors.js';
import { selectRecords } from '../sync/recordSelectors.js';
import { selectHasCompletedFirstSync } from '../sync/syncSelectors.js';

export function selectPermissions(state) {
  return state.notifications.permissions;
}

/** Null while signed out, and until the settings have been read from storage. */
export function selectNotificationSettings(state) {
  return state.notifications.settings;
}

export function selectPushStatus(state) {
  return state.notifications.pushStatus;
}

export function selectHasSchedulingFailed(state) {
  return state.notifications.hasSchedulingFailed;
}

export function selectCanReachServer({ device, session }) {
  return session.status === 'signedIn' && device.isOnline;
}

/** iOS shows its dialog only once, so it waits until the user has a follow-up or a team. */
export function selectShouldRequestPermission(state) {
  return (
    !selectPermissions(state).canNotify &&
    !state.preferences.hasRequestedNotificationPermission &&
    selectIsAppActive(state) &&
    (selectRecords(state).followUp.size > 0 || selectMembers(state).length > 1)
  );
}

/** False for a new user whose permission has not been needed yet. */
export function selectIsPermissionMissing(state) {
  return state.preferences.hasRequestedNotificationPermission
    ? !selectPermissions(state).canNotify
    : selectShouldRequestPermission(state);
}

const selectOrganizationInput = createSelector(
  [
    (state, orgId) => selectRecords(state, orgId).lead,
    (state, orgId) => selectRecords(state, orgId).followUp,
    (state, orgId) => orgId,
    (state, orgId) => selectOrganization(state, orgId).name,
    selectHasCompletedFirstSync,
  ],
  (leadsById, followUpsById, id, name, isCacheComplete) => ({
    id,
    name,
    leadsById,
    followUpsById,
    isCacheComplete,
  }),
);

const buildScheduleInput = lruMemoize((userId, settings, systemSettingsKey, ...organizations) => ({
  userId,
  settings,
  systemSettingsKey,
  organizations,
}));

/**
 * Everything that the schedule depends on, in the same object until part of it changes. Null until a
 * user's stored state has been loaded.
 */
export function selectScheduleInput(state) {
  const { user, organizations } = state.session;
  const { settings, permissions, timeZone } = state.notifications;
  if (!user || !settings) {
    return null;
  }
  return buildScheduleInput(
    user.id,
    settings,
    [permissions.canNotify, permissions.canScheduleExactAlarms, timeZone].join(),
    ...organizations.map(({ id }) => selectOrganizationInput(state, id)),
  );
}
