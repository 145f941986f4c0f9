import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";

import { AppProviders } from "@/components/AppProviders";
import { MapViewContext } from "@/components/map/MapViewContext";
import { fontSources } from "@/constants/typography";
import type { MapViewComponent } from "@/device/map";
import { useAppStore } from "@/hooks/useAppStore";
import { useTheme } from "@/hooks/useTheme";
import { logFailure } from "@/lib/background";
import { RootNavigator } from "@/navigation/RootNavigator";
import { RequestOfferModal } from "@/screens/RequestOffer/RequestOfferModal";
import { SplashScreen } from "@/screens/Splash/SplashScreen";
import type { Services } from "@/services/createServices";

export interface AppProps {
  services: Services;
  MapView: MapViewComponent;
}

export function App({ services, MapView }: AppProps): ReactElement {
  return (
    <MapViewContext value={MapView}>
      <AppProviders services={services}>
        <AppContent />
      </AppProviders>
    </MapViewContext>
  );
}

function AppContent(): ReactElement {
  const { isDark } = useTheme();
  const isRestoring = useAppStore("auth", (state) => state.status === "restoring");
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Feather.font });

  useEffect(() => {
    if (fontError) logFailure("Loading the fonts", fontError);
  }, [fontError]);

  if (isRestoring || !(areFontsLoaded || fontError)) return <SplashScreen />;
  return (
    <>
      <StatusBar style={isDark ? "light" : "dark"} />
      <RootNavigator />
      <RequestOfferModal />
    </>
  );
}
