import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { darkTheme, lightTheme } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { FormatterContext } from "@/hooks/useFormatter";
import { ServicesContext, useServices } from "@/hooks/useServices";
import { ThemeContext } from "@/hooks/useTheme";
import { createFormatter, resolveLocale } from "@/lib/format";
import type { Services } from "@/services/createServices";

import { ErrorBoundary } from "./ErrorBoundary";
import { OverlayHost } from "./Overlay";

interface ProviderProps {
  children: ReactNode;
}

/** Everything that the design system and the screens read from context. */
export function AppProviders({
  services,
  children,
}: ProviderProps & { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <FormatterProvider>
                  <ErrorBoundary>
                    <OverlayHost>{children}</OverlayHost>
                  </ErrorBoundary>
                </FormatterProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ThemeProvider({ children }: ProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const appearance = useAppStore("settings", (state) => state.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === "light" ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}

function FormatterProvider({ children }: ProviderProps): ReactElement {
  const { system } = useServices().device;
  const distanceSetting = useAppStore("settings", (state) => state.distanceUnit);
  const [systemLocale, setSystemLocale] = useState(() => system.getLocale());
  // The phone's language and time zone can change while the app is in the background.
  useEffect(() => system.onForegroundChange(() => setSystemLocale(system.getLocale())), [system]);

  const { languageTag, timeZone, distanceUnit } = resolveLocale(systemLocale, distanceSetting);
  const formatter = useMemo(
    () => createFormatter({ languageTag, timeZone, distanceUnit }),
    [languageTag, timeZone, distanceUnit],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
