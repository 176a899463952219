import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { UnavailableLead } from '../../leads/components/UnavailableLead.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { importChat, previewChat } from '../chatImportThunks.js';
import { ChatExportGuide } from '../components/ChatExportGuide.jsx';
import { ChatImportResult } from '../components/ChatImportResult.jsx';
import { ChatReview } from '../components/ChatReview.jsx';
import { FilePickerControls } from '../components/FilePickerControls.jsx';
import { getChatErrorMessage } from '../importErrorMessages.js';
import { useFileUpload } from '../useFileUpload.js';

function ChatImportSteps({ lead, onDone }) {
  const isOnline = useSelector(selectIsDeviceOnline);
  const upload = useFileUpload();
  const [chat, setChat] = useState(null);
  const [result, setResult] = useState(null);

  async function loadPreview(file, options) {
    const preview = await upload.sendFile(previewChat, { leadId: lead.id, file, options });
    if (preview) {
      setChat({ file, preview });
    }
  }

  async function chooseFile() {
    const file = await upload.pickFile({ isReadLater: true });
    if (file) {
      await loadPreview(file);
    }
  }

  function clearFile() {
    upload.resetUpload();
    setChat(null);
  }

  async function importMessages(senders) {
    const options = { ...senders, dateOrder: chat.preview.dateOrder };
    setResult(await upload.sendFile(importChat, { leadId: lead.id, file: chat.file, options }));
  }

  if (result) {
    return <ChatImportResult result={result} onDone={onDone} />;
  }
  if (chat) {
    return (
      <ChatReview
        lead={lead}
        preview={chat.preview}
        upload={upload}
        onChangeFile={clearFile}
        onChangeDateOrder={dateOrder => loadPreview(chat.file, { dateOrder })}
        onImport={importMessages}
      />
    );
  }
  return (
    <FormContainer
      footer={
        <FilePickerControls
          upload={upload}
          describeError={getChatErrorMessage}
          onPress={chooseFile}
        />
      }
    >
      {!isOnline && <OfflineBanner consequence="Importing a chat needs a connection." />}
      <ChatExportGuide />
    </FormContainer>
  );
}

export function ChatImportScreen({ navigation, route }) {
  const { leadId } = route.params;
  const lead = useSelector(state => selectAvailableLead(state, leadId));

  if (!lead) {
    return <UnavailableLead leadId={leadId} />;
  }
  return (
    <ScreenContainer>
      <ScreenHeader title="Import chat" subtitle={lead.name} onBack={navigation.goBack} />
      <ChatImportSteps lead={lead} onDone={navigation.goBack} />
    </ScreenContainer>
  );
}
