import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Glow } from "@/components/Glow";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { VehicleCard } from "@/components/VehicleCard";
import { useAppStore } from "@/hooks/useAppStore";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { ChargeGauge } from "./ChargeGauge";
import { LinkBanner } from "./LinkBanner";
import { LivePowerChart, LiveStats, UnknownSocNotice } from "./LiveReadings";
import { StartActions, StopActions } from "./SessionActions";
import { SessionHeader } from "./SessionHeader";
import { StartChecklist } from "./StartChecklist";
import { StartErrorNotice } from "./StartErrorNotice";

const COMPACT_GAUGE_SIZE = 176;
const GAUGE_HEIGHT_FRACTION = 0.31;
const GLOW_SIZE = 560;

export function SessionControlScreen(): ReactElement | null {
  const { height } = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const job = useAppStore("job", (state) => state.job);
  const isDelivering = useAppStore(
    "charge",
    ({ phase }) => phase === "charging" || phase === "stopping",
  );
  const isReconnecting = useAppStore("charge", (state) => state.reconnectDeadline !== null);
  const isSocUnknown = useAppStore("charge", (state) => state.sample?.soc === null);
  const startErrorCode = useAppStore("charge", (state) => state.startErrorCode);
  const hasFault = useAppStore("unit", (state) => state.fault !== null);
  if (!job) return null;

  // The unit's state counts even before the job's is stored, so that Stop is never missing.
  const hasStarted = isDelivering || job.session !== null;
  const header = <SessionHeader hasStarted={hasStarted} />;

  if (!hasStarted) {
    const hasRoomForGauge =
      !isShortScreen && !isReconnecting && !hasFault && startErrorCode === null;
    return (
      <Screen header={header} footer={<StartActions />}>
        <LinkBanner hasStarted={false} />
        {startErrorCode !== null && <StartErrorNotice code={startErrorCode} />}
        {!isShortScreen && <VehicleCard vehicle={job} />}
        {hasRoomForGauge && <ChargeGauge job={job} size={COMPACT_GAUGE_SIZE} />}
        <StartChecklist />
        {isShortScreen && <VehicleCard vehicle={job} />}
        {job.parkingNote !== "" && (
          <Notice tone="neutral" icon="map-pin" message={job.parkingNote} />
        )}
      </Screen>
    );
  }

  const isCompact = isShortScreen || isReconnecting || isSocUnknown;
  const backdrop = (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Glow
        size={GLOW_SIZE}
        color={isReconnecting ? "heroWarning" : "heroAccent"}
        style={{ top: height * 0.4 - GLOW_SIZE / 2 }}
      />
    </View>
  );
  return (
    <Screen header={header} footer={<StopActions />} backdrop={backdrop}>
      <LinkBanner hasStarted />
      {isSocUnknown && !isReconnecting && <UnknownSocNotice targetSoc={job.targetSoc} />}
      {!isShortScreen && <VehicleCard vehicle={job} />}
      <ChargeGauge
        job={job}
        size={isCompact ? COMPACT_GAUGE_SIZE : Math.round(height * GAUGE_HEIGHT_FRACTION)}
      />
      <LiveStats />
      {isShortScreen && <VehicleCard vehicle={job} />}
      <LivePowerChart />
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", overflow: "hidden", pointerEvents: "none" },
});
