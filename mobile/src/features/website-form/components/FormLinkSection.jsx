import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { IconTile } from '../../../design-system/components/IconTile.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { useThemedStyles } from '../../../design-system/hooks/useThemedStyles.js';
import { formatDate } from '../../../formatting/dates.js';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTextActions } from '../../../hooks/useTextActions.js';

export function FormLinkSection({ captureToken: { url, leadCount, createdAt }, children }) {
  const styles = useThemedStyles(createStyles);
  const now = useNow();
  const { copyText, shareText, openWebPage } = useTextActions();
  const leadText = leadCount > 0 ? formatCount(leadCount, 'lead') : 'No leads yet';

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <IconTile icon={Globe} size={44} />
        <View style={styles.fill}>
          <ThemedText role="heading" variant="subheading">
            Enquiry form
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {`${leadText} · Created ${formatDate(createdAt, now)}`}
          </ThemedText>
        </View>
      </View>
      <View style={styles.linkPanel}>
        <ThemedText
          variant="bodyBold"
          tone="violet"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.fill}
        >
          {url}
        </ThemedText>
        <IconButton
          icon={Copy}
          label="Copy link"
          variant="text"
          onPress={() => copyText(url, 'Link copied')}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Share link"
          icon={Share2}
          onPress={() => shareText(url)}
          style={styles.button}
        />
        <Button
          label="Open page"
          icon={ExternalLink}
          variant="outlined"
          onPress={() => openWebPage(url)}
          style={styles.button}
        />
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ radii, spacing, tones }) => ({
  section: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  linkPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: tones.violet.border,
    backgroundColor: tones.violet.background,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
