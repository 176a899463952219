import Ban from 'lucide-react-native/icons/ban';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { ConfirmationSheet } from '../../../design-system/components/ConfirmationSheet.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { selectCanManageTeam } from '../../organizations/organizationSelectors.js';
import { FormAssigneesField } from './FormAssigneesField.jsx';
import { FormLinkSection } from './FormLinkSection.jsx';
import { CodeBlock, SnippetSheet } from './SnippetSheet.jsx';

const EXAMPLE_ENQUIRY = {
  name: 'Asha Verma',
  phone: '+91 98000 00001',
  email: 'asha@example.com',
  message: 'Please call me',
};

export function EnquiryFormCard({ captureToken, onChangeAssignees, onRevoke }) {
  const canManageTeam = useSelector(selectCanManageTeam);
  const isOnline = useSelector(selectIsDeviceOnline);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SettingsGroup>
        <FormLinkSection captureToken={captureToken}>
          {canManageTeam && (
            <FormAssigneesField
              assigneeIds={captureToken.assigneeIds}
              disabled={!isOnline}
              onChange={onChangeAssignees}
            />
          )}
        </FormLinkSection>
        <SettingsRow
          icon={CodeXml}
          tone="blue"
          label="Add to your website"
          description="HTML code that shows this form"
          onPress={() => setOpenSheet('embed')}
        />
        <SettingsRow
          icon={Webhook}
          tone="cyan"
          label="Webhook"
          description="Connect a form you already have"
          onPress={() => setOpenSheet('webhook')}
        />
        <SettingsRow
          icon={Ban}
          label="Revoke form"
          destructive
          disabled={!isOnline}
          onPress={() => setOpenSheet('revocation')}
        />
      </SettingsGroup>
      <SnippetSheet
        visible={openSheet === 'embed'}
        onClose={closeSheet}
        title="Add to your website"
        instruction="Paste this into an HTML or Embed block on your site, or send it to whoever looks after it."
        label="Code"
        snippet={captureToken.embedHtml}
      />
      <SnippetSheet
        visible={openSheet === 'webhook'}
        onClose={closeSheet}
        title="Webhook"
        instruction="Have your form builder or automation tool POST each enquiry to this address."
        label="Address"
        snippet={captureToken.url}
      >
        <CodeBlock
          label="Example JSON"
          hint="Email and message are optional."
          text={JSON.stringify(EXAMPLE_ENQUIRY, null, 2)}
        />
      </SnippetSheet>
      <ConfirmationSheet
        visible={openSheet === 'revocation'}
        onClose={closeSheet}
        title="Revoke this form?"
        message="Its link, website code and webhook stop working at once and can't be turned back on. Its leads stay."
        confirmLabel="Revoke"
        destructive
        onConfirm={onRevoke}
      />
    </>
  );
}
