import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { OpenSheetIdsContext, RegisterSheetContext } from '../../contexts.js';
import { useThemedStyles } from '../../hooks/useThemedStyles.js';

/** Draws bottom sheets above `children`, and `overlay` above the sheets. */
export function SheetHost({ overlay, children }) {
  const styles = useThemedStyles(createStyles);
  const [openSheetIds, setOpenSheetIds] = useState([]);

  const registerSheet = useCallback(sheetId => {
    setOpenSheetIds(ids => [...ids, sheetId]);
    return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <OpenSheetIdsContext value={openSheetIds}>
        <View style={styles.root}>
          <PortalProvider>
            <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.content}>
              {children}
            </View>
          </PortalProvider>
          {overlay}
        </View>
      </OpenSheetIdsContext>
    </RegisterSheetContext>
  );
}

const createStyles = ({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
});
