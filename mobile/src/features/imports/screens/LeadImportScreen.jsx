import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Card } from '../../../design-system/components/Card.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { FilePickerControls } from '../components/FilePickerControls.jsx';
import { ImportWizard } from '../components/ImportWizard.jsx';
import { RecentImports } from '../components/RecentImports.jsx';
import { SupportedFiles } from '../components/SupportedFiles.jsx';
import { getLeadFileErrorMessage } from '../importErrorMessages.js';
import { discardUpload, uploadLeadFile } from '../leadImportThunks.js';
import { useFileUpload } from '../useFileUpload.js';

export function LeadImportScreen({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsDeviceOnline);
  const upload = useFileUpload();
  const [preview, setPreview] = useState(null);

  async function chooseFile() {
    const file = await upload.pickFile();
    if (file) {
      setPreview(await upload.sendFile(uploadLeadFile, { file }));
    }
  }

  function discardPreview() {
    dispatch(discardUpload(preview.importId));
    setPreview(null);
  }

  function openResult(importId) {
    setPreview(null);
    navigation.navigate(ROUTES.importResult, { importId });
  }

  if (preview) {
    return (
      <ImportWizard
        initialPreview={preview}
        onStarted={leadImport => openResult(leadImport.id)}
        onDiscard={discardPreview}
      />
    );
  }
  return (
    <ScreenContainer>
      <ScreenHeader title="Import leads" onBack={navigation.goBack} />
      <ScreenScrollView>
        {!isOnline && (
          <OfflineBanner consequence="Importing needs a connection. An import that has already started carries on." />
        )}
        <Card style={styles.card}>
          <View style={styles.texts}>
            <ThemedText role="heading" variant="title">
              Skip the retyping
            </ThemedText>
            <ThemedText color="textSecondary">
              Bring in a spreadsheet or your contacts. You check everything before a lead is added.
            </ThemedText>
          </View>
          <FilePickerControls
            upload={upload}
            describeError={getLeadFileErrorMessage}
            onPress={chooseFile}
          />
        </Card>
        <RecentImports onOpen={openResult} />
        <SupportedFiles />
      </ScreenScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  texts: { gap: spacing.xs },
});
