import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Button } from '../../../design-system/components/Button.jsx';
import { Card } from '../../../design-system/components/Card.jsx';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { formatDate, formatTime } from '../../../formatting/dates.js';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { createInviteCode } from '../teamThunks.js';

function InviteCode({ organization, now, replaceAction }) {
  const { name, inviteCode, inviteExpiresAt } = organization;
  const { copyText, shareText } = useTextActions();
  const styles = useThemedStyles(createStyles);
  // Not a relative day, because the invitation may be read on another day.
  const expiryText = `${formatDate(inviteExpiresAt, now)}, ${formatTime(inviteExpiresAt)}`;
  const invitation = `Join ${name} on Leadlark. Sign up in the app, tap "Join with code" and enter ${inviteCode}. The code works until ${expiryText}.`;

  return (
    <>
      <View style={styles.codePanel}>
        <View style={styles.texts}>
          <ThemedText
            variant="largeTitle"
            tone="violet"
            aria-label={`Invite code ${Array.from(inviteCode).join(' ')}`}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.code}
          >
            {inviteCode}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">{`Expires ${expiryText}`}</ThemedText>
        </View>
        <IconButton
          icon={Copy}
          label="Copy code"
          variant="text"
          onPress={() => copyText(inviteCode, 'Code copied')}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Share"
          icon={Share2}
          onPress={() => shareText(invitation)}
          style={styles.button}
        />
        <Button label="Replace code" variant="outlined" style={styles.button} {...replaceAction} />
      </View>
    </>
  );
}

export function InviteCard() {
  const styles = useThemedStyles(createStyles);
  const now = useNow();
  const dispatchWithToast = useDispatchWithToast();
  const organization = useSelector(selectOrganization);
  const isOnline = useSelector(selectIsDeviceOnline);
  const hasValidCode = Boolean(organization.inviteCode) && organization.inviteExpiresAt > now;
  const [isConfirming, setIsConfirming] = useState(false);

  async function replaceCode() {
    await dispatchWithToast(createInviteCode(), { successMessage: 'Code replaced' });
    setIsConfirming(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={UserPlus} size={44} />
        <View style={styles.texts}>
          <ThemedText role="heading" variant="subheading">
            Invite a teammate
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            Anyone with the code joins as an agent.
          </ThemedText>
        </View>
      </View>
      {hasValidCode ? (
        <InviteCode
          organization={organization}
          now={now}
          replaceAction={{ disabled: !isOnline, onPress: () => setIsConfirming(true) }}
        />
      ) : (
        <Button
          label="Create invite code"
          icon={KeyRound}
          disabled={!isOnline}
          onPress={() => dispatchWithToast(createInviteCode())}
        />
      )}
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Replace the invite code?"
        message="Invitations that you have already shared stop working. Current members are not affected."
        confirmLabel="Replace"
        onConfirm={replaceCode}
      />
    </Card>
  );
}

const createStyles = ({ radii, spacing, tones }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1 },
  codePanel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tones.violet.border,
    backgroundColor: tones.violet.background,
  },
  code: { letterSpacing: 5 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
