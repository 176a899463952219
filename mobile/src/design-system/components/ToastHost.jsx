import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useContext, useEffect } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { MaxFontScaleContext, OpenSheetIdsContext, RaisedToastContext } from '../contexts.js';
import { useThemedStyles } from '../hooks/useThemedStyles.js';
import { toastColors } from '../tokens/colors.js';
import { radii, sizes, spacing } from '../tokens/layout.js';
import { motion } from '../tokens/motion.js';
import { maxFontScales } from '../tokens/typography.js';
import { ScalePressable } from './ScalePressable.jsx';
import { ThemedText } from './ThemedText.jsx';

const ICONS_BY_TYPE = { success: CircleCheck, error: CircleAlert, info: Info };
const SLIDE_ANIMATION = { type: 'timing', duration: motion.durationMs.normal };
const NO_ANIMATION = { type: 'timing', duration: 0 };

const renderToast = toast => <ToastMessage {...toast} />;
const TOAST_RENDERERS = { success: renderToast, error: renderToast, info: renderToast };

/** A toast at the bottom would cover the controls of an open sheet. */
function useToastPosition() {
  return useContext(OpenSheetIdsContext).length > 0 ? 'top' : 'bottom';
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const position = useToastPosition();
  const isMotionReduced = useReducedMotion();

  return (
    <MaxFontScaleContext value={maxFontScales.title}>
      <Toast
        config={TOAST_RENDERERS}
        position={position}
        topOffset={insets.top + spacing.sm}
        bottomOffset={insets.bottom + sizes.floatingButtonClearance}
        keyboardOffset={sizes.floatingButtonClearance}
        animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
      />
    </MaxFontScaleContext>
  );
}

function ToastMessage({ type, text1, props, position, isVisible, show, hide }) {
  const styles = useThemedStyles(createStyles);
  const expectedPosition = useToastPosition();
  const { isRaised } = useContext(RaisedToastContext);
  const Icon = ICONS_BY_TYPE[type];
  const { action } = props;

  // The library fixes the position when a toast is shown, so moving it means showing it again.
  useEffect(() => {
    if (isVisible && position !== expectedPosition) {
      const visibilityTime = Math.max(1, props.expiresAt - Date.now());
      show({ type, text1, props, visibilityTime, position: expectedPosition });
    }
  }, [expectedPosition, isVisible, position, props, show, text1, type]);

  function handleActionPress() {
    hide();
    action.onPress();
  }

  if (!text1) {
    return null;
  }
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, isRaised && styles.raised, !isVisible && styles.hidden]}
    >
      <Icon size={20} color={toastColors[type]} />
      <ThemedText role="status" variant="bodyBold" style={styles.message}>
        {text1}
      </ThemedText>
      {action && (
        <ScalePressable aria-label={action.label} onPress={handleActionPress} style={styles.action}>
          <ThemedText variant="bodyBold" style={styles.actionLabel}>
            {action.label}
          </ThemedText>
        </ScalePressable>
      )}
    </View>
  );
}

const createStyles = ({ elevation }) => ({
  toast: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: toastColors.border,
    backgroundColor: toastColors.background,
    ...elevation.raised,
  },
  raised: { marginBottom: sizes.tabBar },
  hidden: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md, color: toastColors.text },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
    marginRight: -spacing.md,
    paddingHorizontal: spacing.md,
  },
  actionLabel: { color: toastColors.action },
});
