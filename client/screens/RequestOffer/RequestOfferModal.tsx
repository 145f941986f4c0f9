import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Offer } from "@/api/types";
import { Button } from "@/components/Button";
import { MapSheet } from "@/components/map/MapSheet";
import { SheetMessage } from "@/components/map/SheetMessage";
import { Overlay } from "@/components/Overlay";
import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import type { OfferPhase } from "@/stores/offerStore";

import { OfferActions } from "./OfferActions";
import { OfferDetails } from "./OfferDetails";
import { OfferMap } from "./OfferMap";

/** A typical height, used until the first layout so that the camera starts near its position. */
const INITIAL_SHEET_HEIGHT = 400;
const MIN_MAP_HEIGHT = 96;

interface OfferViewProps {
  offer: Offer;
  expiresAt: number;
  phase: OfferPhase;
  onDismiss: () => void;
}

function OfferView({ offer, expiresAt, phase, onDismiss }: OfferViewProps): ReactElement {
  const { map } = useTheme();
  const safeArea = useSafeAreaInsets();
  const [sheetHeight, setSheetHeight] = useState(INITIAL_SHEET_HEIGHT);

  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[
        styles.modal,
        { backgroundColor: map.land, paddingTop: safeArea.top + MIN_MAP_HEIGHT },
      ]}
    >
      <OfferMap offer={offer} insets={{ top: safeArea.top, bottom: sheetHeight }} />
      <MapSheet onHeightChange={setSheetHeight}>
        {phase === "taken" ? (
          <>
            <SheetMessage
              icon="users"
              tone="warning"
              title="Job taken by another driver"
              message="You're still on shift. The next request will appear here."
            />
            <Button label="OK" onPress={onDismiss} />
          </>
        ) : (
          <>
            <OfferDetails offer={offer} expiresAt={expiresAt} />
            <OfferActions phase={phase} />
          </>
        )}
      </MapSheet>
    </Animated.View>
  );
}

/** Covers whichever screen is open while there is an offer. */
export function RequestOfferModal(): ReactElement | null {
  const { offers } = useServices();
  const { offer, expiresAt, phase } = useAppStore("offer", (state) => state);
  if (offer === null || expiresAt === null) return null;

  const dismissOffer = () => offers.dismissOffer();
  return (
    // Android's back button must not decline an open offer by accident.
    <Overlay
      key={offer.id}
      label="New charging request"
      onDismiss={phase === "taken" ? dismissOffer : undefined}
    >
      <OfferView offer={offer} expiresAt={expiresAt} phase={phase} onDismiss={dismissOffer} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { flex: 1, justifyContent: "flex-end" },
});
