import { memo, type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Job } from "@/api/types";
import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { CancelJobSheet } from "@/components/CancelJobSheet";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { ErrorNotice } from "@/components/ErrorNotice";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { VehicleRow } from "@/components/VehicleCard";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";

import { ParkingNote } from "./ParkingNote";
import { TripSummary } from "./TripSummary";

function LocationNotice(): ReactElement | null {
  const { permissions } = useServices();
  const permission = useAppStore("permissions", (state) => state.location);
  const fix = useAsyncAction(() => permissions.fixPermission("location"));
  if (permission === "granted") return null;
  return (
    <Notice
      icon="map-pin"
      message={fix.errorMessage ?? "Directions need your precise location."}
      action={{ label: "Turn on location", onPress: fix.runAction }}
    />
  );
}

/** The content of the sheet while the driver is on the way. */
export const TripSheet = memo(function TripSheet({ job }: { job: Job }): ReactElement {
  const { device, jobs } = useServices();
  const [openDialog, setOpenDialog] = useState<"arrival" | "cancellation" | null>(null);
  // On a short screen the map needs the room until the driver starts to look for the vehicle.
  const isVehicleShown = !useIsShortScreen() || job.status === "arriving" || job.parkingNote === "";
  const closeDialog = () => setOpenDialog(null);
  const departure = useAsyncAction(() => jobs.startNavigation());
  const arrival = useAsyncAction(() => jobs.markArrived());
  const mapApp = useAsyncAction(() => device.system.openMapApp({ lat: job.lat, lng: job.lng }));

  const startNavigation = useEffectEvent(() => void departure.runAction());
  useEffect(() => {
    if (job.status === "accepted") startNavigation();
  }, [job.status]);
  useEffect(() => device.system.keepScreenAwake(), [device]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <LocationNotice />
        <View style={styles.header}>
          <TripSummary />
          <IconButton icon="map" label="Open in map app" onPress={mapApp.runAction} />
          <CallDispatchButton isIconOnly />
        </View>
        {isVehicleShown && <VehicleRow vehicle={job} />}
        {job.parkingNote !== "" && <ParkingNote job={job} />}
      </ScrollView>
      <ErrorNotice
        message={openDialog === null ? (arrival.errorMessage ?? departure.errorMessage) : null}
      />
      <View style={styles.actions}>
        <Button
          label="Cancel job"
          variant="outline"
          onPress={() => setOpenDialog("cancellation")}
          style={styles.cancelButton}
        />
        <Button
          label="Arrived"
          isPending={arrival.isPending}
          onPress={job.status === "arriving" ? arrival.runAction : () => setOpenDialog("arrival")}
          style={styles.arrivedButton}
        />
      </View>

      <CancelJobSheet isVisible={openDialog === "cancellation"} onClose={closeDialog} />
      <ConfirmDialog
        isVisible={openDialog === "arrival"}
        icon="map-pin"
        title="Are you at the car?"
        message="Your location doesn't show you near it yet. That can happen in a garage."
        confirmLabel="Yes, I'm at the car"
        cancelLabel="Not yet"
        isPending={arrival.isPending}
        errorMessage={arrival.errorMessage}
        onConfirm={arrival.runAction}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isVisible={mapApp.error !== null}
        icon="map"
        tone="warning"
        title="Can't open a map app"
        message="Install a map app on this phone, or keep following the directions here."
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={mapApp.clearError}
        onCancel={mapApp.clearError}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  actions: { flexDirection: "row", gap: spacing.md },
  cancelButton: { flexGrow: 1 },
  arrivedButton: { flexGrow: 8 },
});
