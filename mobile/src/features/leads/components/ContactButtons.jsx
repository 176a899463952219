import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { radii, spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { useCallLead } from '../../calls/useCallLead.js';

export function ContactButtons({ lead }) {
  const navigation = useNavigation();
  const callLead = useCallLead();

  function composeMessage(channel) {
    navigation.navigate(ROUTES.composeMessage, { leadId: lead.id, channel });
  }

  return (
    <View style={styles.row}>
      <ContactButton label="Call" icon={Phone} tone="violet" onPress={() => callLead(lead)} />
      <ContactButton
        label="WhatsApp"
        icon={MessageCircle}
        tone="green"
        onPress={() => composeMessage('whatsapp')}
      />
      <ContactButton
        label="SMS"
        icon={MessageSquareText}
        tone="blue"
        onPress={() => composeMessage('sms')}
      />
    </View>
  );
}

function ContactButton({ label, icon: Icon, tone, onPress }) {
  const { text, background, border } = useTheme().tones[tone];

  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background, borderColor: border }]}
    >
      <Icon size={20} color={text} strokeWidth={2.2} />
      <ThemedText variant="label" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
