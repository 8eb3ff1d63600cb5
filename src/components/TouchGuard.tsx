import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The platforms' double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

interface TouchGuardProps extends ViewProps {
  /** True while a sheet or another screen is over the content. */
  isCovered?: boolean;
  guardsOnMount?: boolean;
}

/**
 * Ignores touches for a moment after its content is revealed. The second half of a double tap on
 * the control that revealed it would otherwise press whatever is now under the finger.
 */
export function TouchGuard({
  isCovered = false,
  guardsOnMount = false,
  style,
  children,
}: TouchGuardProps): ReactNode {
  const [isGuarding, setIsGuarding] = useState(guardsOnMount);
  if (isCovered && !isGuarding) setIsGuarding(true);

  useEffect(() => {
    if (isCovered || !isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isCovered, isGuarding]);

  // Flattening this view when the guard ends would remount its content and drop the focus.
  return (
    <View
      testID="touch-guard"
      collapsable={false}
      style={[style, isGuarding && styles.pointerEventsNone]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pointerEventsNone: { pointerEvents: 'none' },
});
