import { MESSAGE_CHANNELS } from '@leadlark/domain/constants';
import { MESSAGE_CHANNEL_LABELS } from '@leadlark/domain/labels';
import { messageSchema } from '@leadlark/domain/schemas/recordSchemas';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { BottomSheet } from '../../../design-system/components/BottomSheet.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import {
  FormChipGroup,
  FormDateTimeField,
  FormTextField,
} from '../../../design-system/components/FormFields.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { usePaste } from '../../../forms/usePaste.js';
import { useSheetForm } from '../../../forms/useSheetForm.js';
import { pastTimeField } from '../contactLogging.js';
import { logReply } from '../messageThunks.js';

const replySchema = messageSchema.pick(['body', 'channel']).shape({ at: pastTimeField });
const CHANNEL_OPTIONS = MESSAGE_CHANNELS.map(value => ({
  value,
  label: MESSAGE_CHANNEL_LABELS[value],
}));

export function ReplySheet({ lead, visible, onClose }) {
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title="Log a reply"
      subtitle={`From ${lead.name}`}
    >
      <ReplyForm leadId={lead.id} onSaved={onClose} />
    </BottomSheet>
  );
}

function ReplyForm({ leadId, onSaved }) {
  const dispatch = useDispatch();
  const [messageId] = useState(() => createUuid());
  const { form, control, submit } = useSheetForm({
    draftKey: `reply/${leadId}`,
    schema: replySchema,
    defaultValues: { body: '', channel: 'whatsapp', at: new Date().toISOString() },
    onSubmit: saveReply,
  });
  const pasteReply = usePaste(text => {
    const body = `${form.getValues('body')}\n${text}`.trim();
    form.setValue('body', body, { shouldDirty: true, shouldValidate: true });
  });

  async function saveReply(values) {
    await dispatch(logReply(messageId, { leadId, ...values }));
    onSaved();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label="Reply"
        placeholder="Type or paste what they wrote"
        multiline
        trailing={<IconButton icon={ClipboardPaste} label="Paste" onPress={pasteReply} />}
      />
      <FormChipGroup control={control} name="channel" label="Channel" options={CHANNEL_OPTIONS} />
      <FormDateTimeField control={control} name="at" label="Received" maximumDate={new Date()} />
      <SubmitErrorBanner control={control} />
      <Button label="Save reply" size="large" onPress={submit} />
    </>
  );
}
