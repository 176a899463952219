import { MAX_TEMPLATE_BODY_LENGTH } from '@leadlark/domain/limits';
import { fillTemplate, TEMPLATE_PLACEHOLDERS } from '@leadlark/domain/templates';
import { countCodePoints } from '@leadlark/domain/text';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Chip } from '../../../design-system/components/Chip.jsx';
import { ChipScrollRow } from '../../../design-system/components/ChipScrollRow.jsx';
import { FieldContainer } from '../../../design-system/components/FieldContainer.jsx';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatInteger } from '../../../formatting/text.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { MessageBubble } from '../../messages/components/MessageBubble.jsx';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { describeUnknownPlaceholders, insertPlaceholder } from '../templateEditing.js';

const PLACEHOLDER_LABELS = {
  name: 'Full name',
  first_name: 'First name',
  phone: "Lead's phone",
  my_name: 'My name',
  organization: 'Organization',
};

const PREVIEW_LEAD = { name: 'Priya Sharma', phone: '+919876543210' };

function TemplatePreview({ body }) {
  const userName = useSelector(state => selectCurrentMember(state).displayName);
  const organizationName = useSelector(state => selectOrganization(state).name);
  const message = fillTemplate(body, { lead: PREVIEW_LEAD, userName, organizationName });

  return (
    <FieldContainer label={`Preview for a lead named ${PREVIEW_LEAD.name}`}>
      <MessageBubble direction="out" body={message} />
    </FieldContainer>
  );
}

/** Edits the `body` field of form. */
export function TemplateBodyEditor({ form }) {
  const { control } = form;
  const body = useWatch({ control, name: 'body' });
  const selectionRef = useRef(null);
  const warning = describeUnknownPlaceholders(body);

  function handleSelectionChange(event) {
    selectionRef.current = event.nativeEvent.selection;
  }

  function addPlaceholder(placeholderName) {
    const result = insertPlaceholder(body, selectionRef.current, placeholderName);
    selectionRef.current = result.selection;
    form.setValue('body', result.body, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="body"
        label="Message"
        hint={`${formatInteger(countCodePoints(body))} of ${formatInteger(MAX_TEMPLATE_BODY_LENGTH)} characters`}
        multiline
        onSelectionChange={handleSelectionChange}
      />
      <FieldContainer label="Insert a placeholder">
        <ChipScrollRow style={styles.edgeToEdge}>
          {TEMPLATE_PLACEHOLDERS.map(placeholderName => (
            <Chip
              key={placeholderName}
              label={PLACEHOLDER_LABELS[placeholderName]}
              icon={Plus}
              tone="violet"
              onPress={() => addPlaceholder(placeholderName)}
            />
          ))}
        </ChipScrollRow>
      </FieldContainer>
      {warning && <Banner tone="amber" message={warning} />}
      {body.trim() !== '' && <TemplatePreview body={body.trim()} />}
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.screen },
});
