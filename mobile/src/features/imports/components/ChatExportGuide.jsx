import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Platform, View } from 'react-native';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';

const IS_IOS = Platform.OS === 'ios';
const EXPORT_STEPS = [
  {
    label: 'Open the chat in WhatsApp',
    description: IS_IOS ? 'Tap the name at the top.' : 'Tap the three dots, then More.',
  },
  { label: 'Tap Export chat', description: 'Choose Without media.' },
  {
    label: 'Save the file',
    description: IS_IOS ? 'Tap Save to Files.' : 'Send it to Drive or your files app.',
  },
  { label: 'Choose it here', description: 'Its name starts with “WhatsApp Chat”.' },
];

export function ChatExportGuide() {
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <EmptyState
        icon={MessagesSquare}
        tone="green"
        title="Keep the whole conversation"
        message="Add a WhatsApp chat to this lead, with its original times."
        style={styles.heading}
      />
      <SettingsGroup footer="Messages that are already logged are not added twice.">
        {EXPORT_STEPS.map((step, index) => (
          <SettingsRow
            key={step.label}
            leading={
              <View style={styles.stepNumber}>
                <ThemedText variant="bodyBold" tone="violet">
                  {index + 1}
                </ThemedText>
              </View>
            }
            {...step}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

const createStyles = ({ radii, spacing, tones }) => ({
  heading: { flexGrow: 0, padding: spacing.md },
  stepNumber: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.violet.background,
  },
});
