import { leadSchema } from '@leadlark/domain/schemas/recordSchemas';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { showToast } from '../../../design-system/toast.js';
import { DiscardChangesSheet } from '../../../forms/DiscardChangesSheet.jsx';
import { SubmitErrorBanner } from '../../../forms/SubmitErrorBanner.jsx';
import { useUnsavedForm } from '../../../forms/useUnsavedForm.js';
import { useValidatedForm } from '../../../forms/useValidatedForm.js';
import { navigationRequested } from '../../../navigation/navigationSlice.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { selectCurrentMember } from '../../../sync/recordSelectors.js';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { LeadContactFields } from '../components/LeadContactFields.jsx';
import { LeadDetailFields } from '../components/LeadDetailFields.jsx';
import { LeadPipelineFields } from '../components/LeadPipelineFields.jsx';
import { PasteLeadButton } from '../components/PasteLeadButton.jsx';
import { buildNewLeadValues, convertLeadToFormValues } from '../leadFormValues.js';
import { selectAvailableLead } from '../leadSelectors.js';
import { saveLead } from '../leadThunks.js';

export function LeadFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { id: orgId, defaultCountry } = useSelector(state => selectOrganization(state));
  const { userId } = useSelector(state => selectCurrentMember(state));
  const isEditing = Boolean(route.params?.leadId);
  // A new lead's id is chosen once, so that saving twice cannot create two records.
  const [leadId] = useState(() => route.params?.leadId ?? createUuid());
  const currentLead = useSelector(state => selectAvailableLead(state, leadId));
  // Edits are measured against the lead as the form showed it, whatever syncs in the meantime.
  const [originalLead] = useState(currentLead);
  const isUnavailable = isEditing && !currentLead;

  const { form, control, submit } = useValidatedForm({
    schema: leadSchema,
    context: { defaultCountry },
    defaultValues: originalLead
      ? convertLeadToFormValues(originalLead)
      : buildNewLeadValues(userId),
    onSubmit: saveValues,
  });
  const { markSaved, discardSheetProps } = useUnsavedForm(
    form,
    `lead/${isEditing ? leadId : 'new'}`,
  );

  function openLead() {
    dispatch(navigationRequested({ name: ROUTES.leadDetail, params: { leadId }, orgId }));
  }

  async function saveValues(values) {
    // After a merge, currentLead is the lead that was kept.
    await dispatch(saveLead(currentLead?.id ?? leadId, values, originalLead));
    markSaved();
    showToast(
      isEditing
        ? { message: 'Changes saved' }
        : { message: 'Lead added', action: { label: 'Open', onPress: openLead } },
    );
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {isUnavailable && (
        <Banner tone="red" message="This lead was deleted or reassigned, so it can't be saved." />
      )}
      <SubmitErrorBanner control={control} />
      <Button label="Save" size="large" disabled={isUnavailable} onPress={submit} />
    </>
  );

  return (
    <ScreenContainer>
      <ScreenHeader title={isEditing ? 'Edit lead' : 'New lead'} onBack={navigation.goBack} />
      <FormContainer footer={footer}>
        {!isEditing && <PasteLeadButton form={form} defaultCountry={defaultCountry} />}
        <LeadContactFields
          form={form}
          leadId={leadId}
          originalLead={originalLead}
          defaultCountry={defaultCountry}
        />
        <LeadPipelineFields control={control} leadId={leadId} originalLead={originalLead} />
        <LeadDetailFields control={control} />
      </FormContainer>
      <DiscardChangesSheet {...discardSheetProps} />
    </ScreenContainer>
  );
}
