import { canChangeMember } from '@leadlark/domain/permissions';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserX from 'lucide-react-native/icons/user-x';

const PROMOTION = {
  values: { role: 'manager' },
  label: 'Make manager',
  icon: UserCog,
  question: 'Make this member a manager?',
  consequence:
    'They will see every lead and report, assign leads, manage agents and change the organization settings.',
  successMessage: 'Role changed to Manager',
};

const DEMOTION = {
  values: { role: 'agent' },
  label: 'Make agent',
  icon: UserCog,
  question: 'Make this member an agent?',
  consequence: 'They will see only the leads that they added or that are assigned to them.',
  successMessage: 'Role changed to Agent',
};

export const DEACTIVATION = {
  values: { active: false },
  label: 'Deactivate',
  icon: UserX,
  isDestructive: true,
  question: 'Deactivate this member?',
  consequence:
    'They are signed out when their phone next connects, and lose any changes that it has not synced. The current invite code stops working. You can reactivate them later.',
  successMessage: 'Member deactivated',
};

const REACTIVATION = {
  values: { active: true },
  label: 'Reactivate',
  icon: UserCheck,
  question: 'Reactivate this member?',
  consequence: 'They can sign in again, with the role that they had.',
  successMessage: 'Member reactivated',
};

/** Returns the changes that actor may make to member. */
export function listMembershipChanges(actor, member) {
  if (member.departed || !canChangeMember(actor, member)) {
    return [];
  }
  if (!member.active) {
    return [REACTIVATION];
  }
  return [member.role === 'agent' ? PROMOTION : DEMOTION, DEACTIVATION];
}
