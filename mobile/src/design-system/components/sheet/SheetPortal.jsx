import { usePortal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { RegisterSheetContext } from '../../contexts.js';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';
import { motion } from '../../tokens/motion.js';
import { SheetSurface } from './SheetSurface.jsx';

/**
 * Mounts a sheet in SheetHost while `visible`, and for the closing animation after that.
 * BottomSheetModal is not used because its present() takes effect a frame later, and a dismiss()
 * in between leaves it unable to open again.
 */
export function SheetPortal({ visible, onClose, ...surfaceProps }) {
  const registerSheet = useContext(RegisterSheetContext);
  const navigation = useContext(NavigationContext);
  const [phase, setPhase] = useState('closed');
  const [openCount, setOpenCount] = useState(0);
  // Each opening has its own key, so the content starts with fresh state and above other sheets.
  const sheetId = `${useId()}-${openCount}`;

  if (visible && phase !== 'open') {
    setPhase('open');
    setOpenCount(openCount + 1);
  } else if (!visible && phase === 'open') {
    setPhase('closing');
  }

  useAndroidBack(visible, onClose);

  // A link or a notification can open another screen, which the sheet would cover.
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [navigation, onClose, visible],
  );

  // A layout effect, so that the keyboard is dismissed before an input in the sheet takes focus.
  useLayoutEffect(() => {
    if (phase === 'closed') {
      return undefined;
    }
    Keyboard.dismiss();
    if (phase === 'open') {
      return registerSheet(sheetId);
    }
    // The library reports no end of closing for a sheet that had not been laid out yet.
    const timeoutId = setTimeout(() => setPhase('closed'), motion.durationMs.slow);
    return () => clearTimeout(timeoutId);
  }, [phase, registerSheet, sheetId]);

  if (phase === 'closed') {
    return null;
  }
  return (
    <SynchronousPortal key={sheetId} name={sheetId}>
      <RetainedSurface
        key={sheetId}
        sheetId={sheetId}
        visible={visible}
        surfaceProps={{ onClose, ...surfaceProps }}
      />
    </SynchronousPortal>
  );
}

/**
 * The library's Portal forwards its children in a passive effect. During fast typing, an input then
 * receives a stale `value` after a later keystroke and loses characters.
 */
function SynchronousPortal({ name, children }) {
  const { updatePortal, removePortal } = usePortal();

  useLayoutEffect(() => {
    updatePortal(name, children);
  }, [children, name, updatePortal]);
  useLayoutEffect(() => () => removePortal(name), [name, removePortal]);

  return null;
}

/** Keeps the last visible content while closing, when the caller has often cleared its data. */
function RetainedSurface({ sheetId, visible, surfaceProps }) {
  const [retainedProps, setRetainedProps] = useState(surfaceProps);
  if (visible && surfaceProps !== retainedProps) {
    setRetainedProps(surfaceProps);
  }
  return <SheetSurface sheetId={sheetId} visible={visible} {...retainedProps} />;
}
