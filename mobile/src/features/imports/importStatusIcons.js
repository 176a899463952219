import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const IMPORT_STATUS_ICONS = {
  running: { icon: FileUp, tone: 'violet' },
  completed: { icon: CircleCheck, tone: 'green' },
  undoing: { icon: Undo2, tone: 'violet' },
  undone: { icon: Undo2, tone: 'slate' },
  failed: { icon: TriangleAlert, tone: 'red' },
};
