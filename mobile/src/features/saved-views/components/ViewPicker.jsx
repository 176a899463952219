import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Flame from 'lucide-react-native/icons/flame';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Divider } from '../../../design-system/components/Divider.jsx';
import { IconButton } from '../../../design-system/components/IconButton.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { spacing } from '../../../design-system/tokens/layout.js';
import { useNow } from '../../../hooks/useNow.js';
import { selectSavedViews } from '../../organizations/organizationSelectors.js';
import { selectBuiltInViews, selectModifiedView } from '../savedViewSelectors.js';
import { ViewRow } from './ViewRow.jsx';

const ICON_PROPS_BY_VIEW_ID = {
  hot: { icon: Flame, tone: 'red' },
  unassigned: { icon: UserX, tone: 'blue' },
  never_contacted: { icon: PhoneOff, tone: 'cyan' },
  no_follow_up: { icon: CalendarOff, tone: 'slate' },
  overdue: { icon: ClockAlert, tone: 'amber' },
};

/** The content of the Views sheet. Each handler except onCreate receives a view. */
export function ViewPicker({ onApply, onCreate, onUpdate, onOpenMenu }) {
  const now = useNow();
  const builtInViews = useSelector(selectBuiltInViews);
  const savedViews = useSelector(selectSavedViews);
  const modifiedView = useSelector(selectModifiedView);

  return (
    <>
      {builtInViews.map(view => (
        <ViewRow
          key={view.id}
          view={view}
          now={now}
          onPress={onApply}
          {...ICON_PROPS_BY_VIEW_ID[view.id]}
        />
      ))}
      <Divider style={styles.divider} />
      {savedViews.map(view => (
        <ViewRow key={view.id} view={view} icon={Bookmark} now={now} onPress={onApply}>
          <IconButton
            icon={EllipsisVertical}
            label={`Options for ${view.name}`}
            onPress={() => onOpenMenu(view)}
            style={styles.menuButton}
          />
        </ViewRow>
      ))}
      {modifiedView && (
        <SettingsRow
          icon={RefreshCw}
          tone="green"
          label={`Update “${modifiedView.name}”`}
          description="Keep your changes in this view"
          showChevron={false}
          onPress={() => onUpdate(modifiedView)}
        />
      )}
      <SettingsRow
        icon={BookmarkPlus}
        tone="green"
        label="Save as a new view"
        description="Keep the current filters and sort"
        onPress={onCreate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { marginVertical: spacing.sm },
  menuButton: { marginLeft: -spacing.sm, marginRight: spacing.xs },
});
