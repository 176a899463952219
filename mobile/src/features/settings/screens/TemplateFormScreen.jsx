import { templateSchema } from '@leadlark/domain/schemas/recordSchemas';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { FormTextField } from '../../../design-system/components/FormFields.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectTemplates } from '../../organizations/organizationSelectors.js';
import { DeleteSettingSheet } from '../components/DeleteSettingSheet.jsx';
import { SettingFormContainer } from '../components/SettingFormContainer.jsx';
import { TemplateBodyEditor } from '../components/TemplateBodyEditor.jsx';
import { useSettingForm } from '../useSettingForm.js';

export function TemplateFormScreen({ route }) {
  const templateId = route.params?.templateId;
  const template = useSelector(state => selectTemplates(state).find(({ id }) => id === templateId));
  const [initialTemplate] = useState(template);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const settingForm = useSettingForm({
    entity: 'template',
    // If a colleague deletes the template meanwhile, Save creates a new one, so no text is lost.
    original: template && initialTemplate,
    draftKey: `template/${templateId ?? 'new'}`,
    schema: templateSchema,
    defaultValues: { title: initialTemplate?.title ?? '', body: initialTemplate?.body ?? '' },
    successMessage: 'Template saved',
  });
  const { form, control, closeForm } = settingForm;

  function handleDeleted() {
    setIsDeleteOpen(false);
    closeForm();
  }

  return (
    <ManagerScreen
      title={initialTemplate ? 'Edit template' : 'New template'}
      actions={
        template && (
          <IconButton icon={Trash} label="Delete template" onPress={() => setIsDeleteOpen(true)} />
        )
      }
    >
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
        onClose={() => setIsDeleteOpen(false)}
        entity="template"
        recordId={templateId}
        name={initialTemplate?.title}
        message="Messages already sent with it stay in each lead's history."
        onDeleted={handleDeleted}
      />
    </ManagerScreen>
  );
}
