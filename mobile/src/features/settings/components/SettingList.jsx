import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../design-system/components/Button.jsx';
import { EmptyState } from '../../../design-system/components/EmptyState.jsx';
import { ScreenFooter } from '../../../design-system/components/ScreenFooter.jsx';
import { SyncedRecordList } from '../../sync-status/components/SyncedRecordList.jsx';

/** The body of the Categories, Tags and Message templates screens. */
export function SettingList({
  records,
  renderRecord,
  icon,
  emptyTitle,
  explanation,
  addLabel,
  onAdd,
}) {
  return (
    <>
      <SyncedRecordList
        records={records}
        renderRecord={renderRecord}
        explanation={explanation}
        emptyState={<EmptyState icon={icon} title={emptyTitle} message={explanation} />}
      />
      <ScreenFooter>
        <Button label={addLabel} icon={Plus} size="large" onPress={onAdd} />
      </ScreenFooter>
    </>
  );
}
