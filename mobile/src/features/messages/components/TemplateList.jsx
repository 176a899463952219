import { useNavigation } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../design-system/components/Card.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScalePressable } from '../../../design-system/components/ScalePressable.jsx';
import { SectionHeader } from '../../../design-system/components/SectionHeader.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { showToast } from '../../../design-system/toast.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCanManage, selectTemplates } from '../../organizations/organizationSelectors.js';

/** A tap puts a template into the message. Its send button also calls onSend. */
export function TemplateList({ body, fillPlaceholders, onChangeBody, onSend }) {
  const navigation = useNavigation();
  const canManage = useSelector(selectCanManage);
  const templates = useSelector(selectTemplates).map(template => ({
    ...template,
    body: fillPlaceholders(template.body),
  }));
  const hasTypedText = body !== '' && !templates.some(template => template.body === body);
  const manageAction = { label: 'Manage', onPress: () => navigation.navigate(ROUTES.templates) };

  function chooseTemplate(template) {
    onChangeBody(template.body);
    if (hasTypedText) {
      const action = { label: 'Undo', onPress: () => onChangeBody(body) };
      showToast({ type: 'info', message: 'The template replaced your text.', action });
    }
  }

  function sendTemplate(template) {
    onChangeBody(template.body);
    onSend();
  }

  return (
    <View style={styles.list}>
      <SectionHeader title="Templates" action={canManage ? manageAction : undefined} />
      {templates.length === 0 && (
        <ThemedText color="textSecondary">No templates yet. Write your message above.</ThemedText>
      )}
      {templates.map(template => (
        <Card
          key={template.id}
          padded={false}
          selected={template.body === body}
          style={styles.card}
        >
          <ScalePressable
            aria-label={template.title}
            accessibilityHint={template.body}
            haptic="selection"
            onPress={() => chooseTemplate(template)}
            style={styles.texts}
          >
            <ThemedText variant="bodyBold">{template.title}</ThemedText>
            <ThemedText variant="caption" color="textSecondary" numberOfLines={2}>
              {template.body}
            </ThemedText>
          </ScalePressable>
          <IconButton
            icon={SendHorizontal}
            label={`Send ${template.title}`}
            variant="tinted"
            // Sending closes the screen, which would lose the typed text.
            disabled={hasTypedText}
            onPress={() => sendTemplate(template)}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  texts: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
