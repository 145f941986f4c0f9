import { NavigationContext, useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from "react";
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Host, Portal } from "react-native-portalize";

import { useBackHandler } from "@/hooks/useBackHandler";
import { useRequiredContext } from "@/hooks/useRequiredContext";

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Portalize's host. It hides `children` from screen readers while an `Overlay` is mounted. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Host>
    </OverlayCountContext>
  );
}

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called by Android's back button, by VoiceOver's escape gesture and when the screen loses focus. */
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer above every screen. `children` render outside the navigator and cannot use its hooks. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactElement {
  const setOverlayCount = useRequiredContext(OverlayCountContext, "OverlayCountContext");
  const isInsideScreen = useContext(NavigationContext) !== undefined;
  useBackHandler(() => onDismiss?.());

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <>
      {isInsideScreen && <ScreenBlurListener onBlur={onDismiss} />}
      <Portal>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.fill, style]}
        >
          {children}
        </View>
      </Portal>
    </>
  );
}

/**
 * An accepted offer or a notification tap can replace the screen that opened an overlay. The `blur`
 * event cannot be used: it is not emitted when the tab and the stack change together.
 */
function ScreenBlurListener({ onBlur }: { onBlur?: () => void }): null {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) onBlur?.();
  }, [isFocused, onBlur]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
