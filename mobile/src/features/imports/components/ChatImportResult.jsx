import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { formatCount } from '../../../formatting/text.js';

export function ChatImportResult({ result: { importedCount, skippedCount }, onDone }) {
  const title =
    importedCount > 0 ? `${formatCount(importedCount, 'message')} added` : 'No new messages';
  const message =
    skippedCount > 0
      ? `${formatCount(skippedCount, 'message was', 'messages were')} already logged.`
      : 'Import the chat again any time to add newer messages.';

  return (
    <FormContainer footer={<Button label="View messages" size="large" onPress={onDone} />}>
      <EmptyState icon={CircleCheck} tone="green" title={title} message={message} />
    </FormContainer>
  );
}
