import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { logUnexpectedError } from '../app/logUnexpectedError.js';
import { switchOrganization } from '../features/organizations/organizationThunks.js';
import { navigateToRoute } from './navigateToRoute.js';
import { navigationHandled } from './navigationSlice.js';

/** A target in an organization that the user does not belong to opens in the active one. */
function selectTargetOrgId({ navigation, replicas, session }) {
  const orgId = navigation.pendingTarget?.orgId;
  return session.status === 'signedIn' && Object.hasOwn(replicas, orgId)
    ? orgId
    : session.activeOrgId;
}

/** Switches to the organization of the pending navigation target. */
export function usePendingOrganizationSwitch() {
  const dispatch = useDispatch();
  const activeOrgId = useSelector(state => state.session.activeOrgId);
  const targetOrgId = useSelector(selectTargetOrgId);

  useEffect(() => {
    if (targetOrgId !== activeOrgId) {
      dispatch(switchOrganization(targetOrgId)).catch(logUnexpectedError);
    }
  }, [dispatch, activeOrgId, targetOrgId]);
}

/** Opens the pending navigation target once its organization is the active one. */
export function usePendingNavigation(navigation) {
  const dispatch = useDispatch();
  const target = useSelector(state =>
    selectTargetOrgId(state) === state.session.activeOrgId ? state.navigation.pendingTarget : null,
  );

  useEffect(() => {
    if (target) {
      dispatch(navigationHandled());
      navigateToRoute(navigation, target.name, target.params);
    }
  }, [dispatch, navigation, target]);
}
