import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design-system/components/Button.jsx';
import { ProgressBar } from '../../../design-system/components/ProgressBar.jsx';
import { RowText } from '../../../design-system/components/RowText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';

export function UploadProgress({ transfer: { fileName, progress }, onCancel }) {
  const statusText =
    progress < 1 ? `Uploading, ${Math.floor(progress * 100)}%` : 'Reading the file…';

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <RowText label={fileName} description={statusText} />
        {onCancel && <Button label="Cancel" variant="text" size="small" onPress={onCancel} />}
      </View>
      <ProgressBar label="Upload progress" progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
