import { NavigationContext, useIsFocused } from "@react-navigation/native";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Host, Portal } from "react-native-portalize";

import { useBackHandler } from "@/hooks/useBackHandler";
import { useHasElapsed } from "@/hooks/useHasElapsed";
import { useRequiredContext } from "@/hooks/useRequiredContext";

/** An earlier touch was aimed at the screen below: a double tap, or a tap just as an offer arrives. */
export const TOUCH_GUARD_MS = 400;

interface OverlayStack {
  /** The mounted overlays, topmost last. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Portalize's host. It hides `children` from screen readers while an `Overlay` is mounted. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Host>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Host>
    </OverlayStackContext>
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
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    "OverlayStackContext",
  );
  const overlayId = useId();
  const acceptsTouches = useHasElapsed(TOUCH_GUARD_MS);
  const isInsideScreen = useContext(NavigationContext) !== undefined;
  useBackHandler(() => onDismiss?.());

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [overlayId, setOverlayIds]);

  return (
    <>
      {isInsideScreen && <ScreenBlurListener onBlur={onDismiss} />}
      <Portal>
        <View
          role="dialog"
          aria-hidden={overlayIds.at(-1) !== overlayId}
          aria-label={label}
          onAccessibilityEscape={onDismiss}
          style={[styles.fill, style]}
        >
          {children}
          {!acceptsTouches && (
            <View testID="touch-guard" collapsable={false} style={StyleSheet.absoluteFill} />
          )}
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
