import { templateSchema } from '@leadlark/domain/schemas/recordSchemas';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { useSettingForm } from '../useSettingForm.js';
import { DeleteSettingSheet } from './DeleteSettingSheet.jsx';
import { SettingFormContainer } from './SettingFormContainer.jsx';
import { TemplateBodyEditor } from './TemplateBodyEditor.jsx';

/** initialTemplate is absent for a new template. isStored is whether it still exists. */
export function TemplateForm({ initialTemplate, isStored, isDeleteOpen, onCloseDelete }) {
  const settingForm = useSettingForm({
    entity: 'template',
    // If a colleague deletes the template meanwhile, Save creates a new one, so no text is lost.
    original: isStored ? initialTemplate : undefined,
    draftKey: `template/${initialTemplate?.id ?? 'new'}`,
    schema: templateSchema,
    defaultValues: { title: initialTemplate?.title ?? '', body: initialTemplate?.body ?? '' },
    successMessage: 'Template saved',
  });
  const { form, control, closeForm } = settingForm;

  function handleDeleted() {
    onCloseDelete();
    closeForm();
  }

  return (
    <>
      <SettingFormContainer settingForm={settingForm}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          hint="Leads do not see the title."
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <TemplateBodyEditor form={form} />
      </SettingFormContainer>
      <DeleteSettingSheet
        visible={isDeleteOpen}
        onClose={onCloseDelete}
        entity="template"
        recordId={initialTemplate?.id}
        name={initialTemplate?.title}
        message="Messages already sent with it stay in each lead's history."
        onDeleted={handleDeleted}
      />
    </>
  );
}
