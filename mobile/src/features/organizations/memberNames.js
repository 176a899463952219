export function getMemberName(membersByUserId, userId) {
  return membersByUserId.get(userId)?.displayName || 'A former teammate';
}
