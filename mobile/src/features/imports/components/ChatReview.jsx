import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { RadioGroup } from '../../../design-system/components/RadioGroup.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { formatDate } from '../../../formatting/dates.js';
import { formatCount } from '../../../formatting/text.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { detectOwnSender } from '../chatSenders.js';
import { getChatErrorMessage } from '../importErrorMessages.js';
import { ChatExcerpt } from './ChatExcerpt.jsx';
import { DateOrderField } from './DateOrderField.jsx';
import { UploadProgress } from './UploadProgress.jsx';

const NO_SENDER_OPTION = { value: null, label: "I didn't write in this chat" };

function buildSenderOption({ name, messageCount }) {
  const description = formatCount(messageCount, 'message');
  return { value: name, label: name, description, avatarName: name };
}

function ChatSummary({ preview, isUploading, onChangeFile }) {
  const now = useNow();
  const firstDate = formatDate(preview.firstMessageAt, now);
  const lastDate = formatDate(preview.lastMessageAt, now);
  const omissionText = 'Photos, files, deleted messages and notices are left out.';

  return (
    <SettingsGroup footer={preview.omittedCount > 0 ? omissionText : undefined}>
      <SettingsRow
        icon={MessagesSquare}
        tone="green"
        label={formatCount(preview.messageCount, 'message')}
        description={firstDate === lastDate ? firstDate : `${firstDate} – ${lastDate}`}
      />
      <Button
        label="Choose another file"
        variant="text"
        disabled={isUploading}
        onPress={onChangeFile}
      />
    </SettingsGroup>
  );
}

/** upload is the result of useFileUpload. onImport receives `{ ownSender, leadSender }`. */
export function ChatReview({ lead, preview, upload, onChangeFile, onChangeDateOrder, onImport }) {
  const isOnline = useSelector(selectIsDeviceOnline);
  const { displayName } = useSelector(selectCurrentMember);
  const { defaultCountry } = useSelector(selectOrganization);
  const senderOptions = preview.senders.map(buildSenderOption);
  // undefined means not chosen yet; null means that the user wrote no message.
  const [ownSender, setOwnSender] = useState(() => {
    const senderNames = preview.senders.map(sender => sender.name);
    return detectOwnSender(senderNames, { displayName, lead, defaultCountry });
  });
  const [leadSender, setLeadSender] = useState(null);

  const leadOptions = senderOptions.filter(option => option.value !== ownSender);
  const needsLeadSender = ownSender !== undefined && leadOptions.length > 1;
  const hasLeadSender = leadOptions.some(option => option.value === leadSender);
  const isComplete = ownSender !== undefined && (!needsLeadSender || hasLeadSender);

  const footer = upload.transfer ? (
    <UploadProgress transfer={upload.transfer} />
  ) : (
    <>
      {!isOnline && <OfflineBanner consequence="Reconnect to import this chat." />}
      {upload.error && <Banner tone="red" message={getChatErrorMessage(upload.error)} />}
      <Button
        label="Import messages"
        size="large"
        disabled={!isOnline || !isComplete}
        onPress={() => onImport({ ownSender, leadSender })}
      />
    </>
  );

  return (
    <FormContainer footer={footer}>
      <ChatSummary
        preview={preview}
        isUploading={upload.transfer !== null}
        onChangeFile={onChangeFile}
      />
      <RadioGroup
        label="Which sender is you?"
        hint="Check this first: imported messages can't be removed."
        options={[...senderOptions, NO_SENDER_OPTION]}
        value={ownSender}
        onChange={setOwnSender}
      />
      {needsLeadSender && (
        <RadioGroup
          label="Which sender is the lead?"
          hint="Messages from everyone else are left out."
          options={leadOptions}
          value={leadSender}
          onChange={setLeadSender}
        />
      )}
      {preview.isDateOrderAmbiguous && (
        <DateOrderField label="Dates" value={preview.dateOrder} onChange={onChangeDateOrder} />
      )}
      <ChatExcerpt messages={preview.lastMessages} ownSender={ownSender} />
    </FormContainer>
  );
}
