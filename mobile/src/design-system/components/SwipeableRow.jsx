import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../hooks/useTheme.js';
import { radii, spacing } from '../tokens/layout.js';
import { maxFontScales } from '../tokens/typography.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

const ACTION_WIDTH = 92;

/** A swipe hides the row's title, so only one row in the app stays open. */
let lastSwipeableRef = null;

function closeOtherRow(swipeableRef) {
  if (lastSwipeableRef !== swipeableRef) {
    lastSwipeableRef?.current?.close();
  }
  lastSwipeableRef = swipeableRef;
}

/**
 * Swiping left reveals `actions`, each { label, icon, tone, onPress }. `children` is a function that
 * receives accessibility props for the row's control, which offer the same actions to screen
 * readers. A change of `itemId` closes the row, because FlashList reuses it for another item.
 */
export function SwipeableRow({ itemId, actions, enabled = true, children }) {
  const swipeableRef = useRef(null);
  // The buttons mount only once a swipe starts, which keeps long lists cheap to scroll.
  const [revealedItemId, setRevealedItemId] = useState(null);
  const isRevealed = enabled && revealedItemId === itemId;

  useLayoutEffect(() => {
    if (revealedItemId !== null && !isRevealed) {
      swipeableRef.current.reset();
      setRevealedItemId(null);
    }
  }, [isRevealed, revealedItemId]);

  function handleSwipeStart() {
    closeOtherRow(swipeableRef);
    setRevealedItemId(itemId);
  }

  function runAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  function renderActions() {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isRevealed &&
          actions.map(action => (
            <SwipeAction key={action.label} action={action} onPress={() => runAction(action)} />
          ))}
      </View>
    );
  }

  const accessibilityProps = {
    accessibilityActions: enabled ? actions.map(({ label }) => ({ name: label, label })) : [],
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={enabled}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => setRevealedItemId(null)}
      containerStyle={styles.container}
    >
      {children(accessibilityProps)}
    </ReanimatedSwipeable>
  );
}

function SwipeAction({ action: { label, icon: Icon, tone = 'violet' }, onPress }) {
  const { text, background, border } = useTheme().tones[tone];

  return (
    <ScalePressable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: background, borderColor: border }]}
    >
      <Icon size={22} color={text} />
      <ThemedText
        variant="captionBold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {label}
      </ThemedText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  // Clipping would cut off the card's shadow.
  container: { overflow: 'visible' },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
