import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from '../../../design-system/components/Card.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useTheme } from '../../../design-system/hooks/useTheme.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectTemplates } from '../../organizations/organizationSelectors.js';
import { SyncMark } from '../../sync-status/components/SyncMark.jsx';
import { SettingList } from '../components/SettingList.jsx';

function TemplateCard({ template, onPress }) {
  const { colors } = useTheme();

  return (
    <Card
      aria-label={template.title}
      accessibilityHint={template.body}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <ThemedText variant="subheading" numberOfLines={2} style={styles.title}>
          {template.title}
        </ThemedText>
        <SyncMark recordId={template.id} />
        <Pencil size={16} color={colors.textAccent} />
      </View>
      <ThemedText color="textSecondary" numberOfLines={3}>
        {template.body}
      </ThemedText>
    </Card>
  );
}

export function TemplateListScreen({ navigation }) {
  const templates = useSelector(selectTemplates);
  const openForm = templateId => navigation.navigate(ROUTES.templateForm, { templateId });

  return (
    <ManagerScreen title="Message templates">
      <SettingList
        records={templates}
        renderRecord={template => (
          <TemplateCard template={template} onPress={() => openForm(template.id)} />
        )}
        icon={MessageSquareText}
        emptyTitle="No templates yet"
        explanation="Ready-made WhatsApp and SMS messages, with each lead's name filled in for you."
        addLabel="Add template"
        onAdd={() => openForm()}
      />
    </ManagerScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
