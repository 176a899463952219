import { MESSAGE_CHANNEL_LABELS } from '@leadlark/domain/labels';
import { messageSchema } from '@leadlark/domain/schemas/recordSchemas';
import { fillTemplate } from '@leadlark/domain/templates';
import Copy from 'lucide-react-native/icons/copy';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { DiscardChangesSheet } from '../../../forms/DiscardChangesSheet.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useUnsavedForm } from '../../../forms/useUnsavedForm.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { useTextActions } from '../../../hooks/useTextActions.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { UnavailableLead } from '../../leads/components/UnavailableLead.jsx';
import { selectAvailableLead } from '../../leads/leadSelectors.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { MessageFallbackSheet } from '../components/MessageFallbackSheet.jsx';
import { TemplateList } from '../components/TemplateList.jsx';
import { startMessage } from '../messageThunks.js';

const composeSchema = messageSchema.pick(['body', 'channel']);

export function ComposeMessageScreen({ navigation, route }) {
  const { leadId } = route.params;
  const lead = useSelector(state => selectAvailableLead(state, leadId));

  return lead ? (
    <MessageComposer key={lead.id} lead={lead} params={route.params} navigation={navigation} />
  ) : (
    <UnavailableLead key={leadId} leadId={leadId} />
  );
}

function MessageComposer({ lead, params, navigation }) {
  const dispatch = useDispatch();
  const { copyText } = useTextActions();
  const userName = useSelector(state => selectCurrentMember(state).displayName);
  const organizationName = useSelector(state => selectOrganization(state).name);
  const [failedChannel, setFailedChannel] = useState(null);
  const { form, control, submit } = useValidatedForm({
    schema: composeSchema,
    defaultValues: { body: '', channel: params.channel },
    onSubmit: openMessagingApp,
  });
  const { markSaved, discardSheetProps } = useUnsavedForm(form, `message/${lead.id}`);
  const { body, channel } = useWatch({ control });

  // "Edit message" hands back unsaved text, so it counts as an edit and not as the default.
  useEffect(() => {
    if (params.body) {
      form.setValue('body', params.body, { shouldDirty: true });
    }
  }, [form, params.body]);

  function fillPlaceholders(text) {
    return fillTemplate(text, { lead, userName, organizationName });
  }

  async function openMessagingApp(values) {
    const hasOpened = await dispatch(
      startMessage({
        lead,
        channel: values.channel,
        body: fillPlaceholders(values.body),
        followUpId: params.followUpId,
        platform: Platform.OS,
      }),
    );
    if (!hasOpened) {
      setFailedChannel(values.channel);
      return;
    }
    markSaved();
    navigation.goBack();
  }

  function sendBySms() {
    form.setValue('channel', 'sms');
    submit();
  }

  function copyMessage() {
    return copyText(fillPlaceholders(body), 'Message copied');
  }

  const footer = (
    <>
      <SubmitErrorBanner control={control} />
      <Button
        label={`Send by ${MESSAGE_CHANNEL_LABELS[channel]}`}
        icon={SendHorizontal}
        size="large"
        onPress={submit}
      />
    </>
  );

  return (
    <ScreenContainer>
      <ScreenHeader
        title={MESSAGE_CHANNEL_LABELS[channel]}
        subtitle={`To ${lead.name}`}
        onBack={navigation.goBack}
        actions={
          body !== '' && <IconButton icon={Copy} label="Copy message" onPress={copyMessage} />
        }
      />
      <FormContainer footer={footer}>
        <FormTextField
          control={control}
          name="body"
          label="Message"
          placeholder="Write a message, or choose a template"
          multiline
        />
        <TemplateList
          body={body}
          fillPlaceholders={fillPlaceholders}
          onChangeBody={text =>
            form.setValue('body', text, { shouldDirty: true, shouldValidate: true })
          }
          onSend={submit}
        />
      </FormContainer>
      <MessageFallbackSheet
        failedChannel={failedChannel}
        onClose={() => setFailedChannel(null)}
        onSendSms={sendBySms}
        onCopy={copyMessage}
      />
      <DiscardChangesSheet {...discardSheetProps} />
    </ScreenContainer>
  );
}
