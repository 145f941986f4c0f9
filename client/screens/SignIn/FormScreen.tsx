import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Glow } from "@/components/Glow";
import { Screen } from "@/components/Screen";
import { spacing } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

/** Space below the caret for the rest of the field and its error. */
const FIELD_CLEARANCE = 48;

interface FormScreenProps {
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Keeps `footer` above the keyboard, and the focused field above `footer`. */
export function FormScreen({ header, footer, children }: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header && <View style={styles.header}>{header}</View>}
      isScrollable={false}
      backdrop={<Glow size={900} style={styles.glow} />}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
      >
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
  glow: { top: -470, left: -380 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xxl },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
});
