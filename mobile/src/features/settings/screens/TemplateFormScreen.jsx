import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectTemplates } from '../../organizations/organizationSelectors.js';
import { TemplateForm } from '../components/TemplateForm.jsx';

export function TemplateFormScreen({ route }) {
  const templateId = route.params?.templateId;
  const template = useSelector(state => selectTemplates(state).find(({ id }) => id === templateId));
  const [initialTemplate] = useState(template);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  return (
    <ManagerScreen
      title={initialTemplate ? 'Edit template' : 'New template'}
      actions={
        template && (
          <IconButton icon={Trash} label="Delete template" onPress={() => setIsDeleteOpen(true)} />
        )
      }
    >
      <TemplateForm
        initialTemplate={initialTemplate}
        isStored={Boolean(template)}
        isDeleteOpen={isDeleteOpen}
        onCloseDelete={() => setIsDeleteOpen(false)}
      />
    </ManagerScreen>
  );
}
