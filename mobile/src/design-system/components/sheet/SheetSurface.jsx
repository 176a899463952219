import GorhomBottomSheet from '@gorhom/bottom-sheet';
import { useContext, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OpenSheetIdsContext, SheetContentContext } from '../../contexts.js';
import { DOUBLE_TAP_MS } from '../../doubleTapGuard.js';
import { spacing } from '../../tokens/layout.js';
import { motion } from '../../tokens/motion.js';
import { SheetBackdrop, SheetBackground, SheetFooter, SheetHeader } from './SheetParts.jsx';

const ANIMATION = { duration: motion.durationMs.normal, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/** `children` must be one of the library's scrollable components, which reports its height. */
export function SheetSurface({
  sheetId,
  visible,
  onClose,
  title,
  subtitle,
  toolbar,
  footer,
  fullHeight = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const openSheetIds = useContext(OpenSheetIdsContext);
  const sheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isDraggedAway, setIsDraggedAway] = useState(false);
  const [isOpening, setIsOpening] = useState(true);
  const isTopmost = visible && openSheetIds[openSheetIds.length - 1] === sheetId;
  const bottomPadding = spacing.lg + (footer ? footerHeight : insets.bottom);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (!visible) {
      sheetRef.current.forceClose();
    } else if (isDraggedAway) {
      // The caller kept the sheet visible after onClose, for example to ask about unsaved text.
      sheetRef.current.snapToIndex(0);
      setIsDraggedAway(false);
    }
  }, [isDraggedAway, visible]);

  function handleClosed() {
    if (visible) {
      setIsDraggedAway(true);
      onClose();
    }
  }

  const content = useMemo(
    () => ({
      title,
      subtitle,
      toolbar,
      footer,
      onClose,
      bottomPadding,
      footerHeight,
      setFooterHeight,
    }),
    [title, subtitle, toolbar, footer, onClose, bottomPadding, footerHeight],
  );

  // android_keyboardInputMode keeps its default, so the library moves the sheet above the keyboard:
  // an edge-to-edge window does not resize.
  return (
    <SheetContentContext value={content}>
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={!isTopmost}
        onAccessibilityEscape={onClose}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <GorhomBottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          topInset={insets.top + spacing.xxl}
          snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!fullHeight}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          keyboardBehavior={fullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backdropComponent={SheetBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          footerComponent={footer ? SheetFooter : undefined}
          onClose={handleClosed}
        >
          {children}
        </GorhomBottomSheet>
        {/* Absorbs the second tap of a double tap on the control that opened or closed the sheet. */}
        {(isOpening || !visible) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
    </SheetContentContext>
  );
}
