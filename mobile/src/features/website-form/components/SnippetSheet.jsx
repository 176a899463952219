import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform, View } from 'react-native';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { useTextActions } from '../../../hooks/useTextActions.js';

export function CodeBlock({ label, hint, text }) {
  const styles = useThemedStyles(createStyles);

  return (
    <FieldContainer label={label} hint={hint}>
      <View style={styles.block}>
        <ThemedText selectable variant="caption" style={styles.code}>
          {text}
        </ThemedText>
      </View>
    </FieldContainer>
  );
}

/** Shows a snippet to copy or share. label, such as `Code`, also names it in the buttons. */
export function SnippetSheet({ instruction, label, snippet, onClose, children, ...sheetProps }) {
  const { copyText, shareText } = useTextActions();

  async function copySnippet() {
    await copyText(snippet, `${label} copied`);
    onClose();
  }

  const footer = (
    <>
      <Button
        label={`Copy ${label.toLowerCase()}`}
        icon={Copy}
        size="large"
        onPress={copySnippet}
      />
      <Button
        label={`Share ${label.toLowerCase()}`}
        icon={Share2}
        variant="outlined"
        onPress={() => shareText(snippet)}
      />
    </>
  );

  return (
    <BottomSheet onClose={onClose} footer={footer} {...sheetProps}>
      <ThemedText color="textSecondary">{instruction}</ThemedText>
      <CodeBlock label={label} text={snippet} />
      {children}
    </BottomSheet>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  block: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
