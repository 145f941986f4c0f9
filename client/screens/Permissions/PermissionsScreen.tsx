import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Notice } from "@/components/Notice";
import { useAppStore } from "@/hooks/useAppStore";
import type { RootScreenProps } from "@/navigation/types";

import { PermissionCard } from "./PermissionCard";

export function PermissionsScreen({ navigation }: RootScreenProps<"Permissions">): ReactElement {
  const hasPushToken = useAppStore("permissions", (state) => state.hasPushToken);
  return (
    <Screen header={<ScreenHeader title="Permissions" onBack={navigation.goBack} />}>
      <PermissionCard
        kind="location"
        icon="map-pin"
        title="Location"
        purpose="Finds requests near you and guides you to the car. Used only on shift or during a job."
      />
      <PermissionCard
        kind="bluetooth"
        icon="bluetooth"
        title="Bluetooth"
        purpose="Connects to your charging unit to start, watch and stop a charge."
      />
      <PermissionCard
        kind="notifications"
        icon="bell"
        title="Notifications"
        purpose="Tells you about new requests and finished charges while Kilovan is in the background."
      />
      {!hasPushToken && (
        <Notice
          tone="info"
          title="Push notifications are unavailable"
          message="Requests arrive over Kilovan's own connection instead. On shift you can lock your phone, but don't close the app."
        />
      )}
    </Screen>
  );
}
