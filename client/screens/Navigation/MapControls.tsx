import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { sizes, spacing } from "@/constants/layout";
import type { CameraMode } from "@/device/map";
import { useAppStore } from "@/hooks/useAppStore";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";

const BUTTON_SIZE = 52;

interface MapControlsProps {
  cameraMode: CameraMode;
  onCameraModeChange: (cameraMode: CameraMode) => void;
}

export function MapControls({ cameraMode, onCameraModeChange }: MapControlsProps): ReactElement {
  const navigation = useNavigation();
  const { settings } = useServices();
  const isVoiceEnabled = useAppStore("settings", (state) => state.isVoiceEnabled);
  const isShortScreen = useIsShortScreen();
  const size = isShortScreen ? sizes.touchTarget : BUTTON_SIZE;

  return (
    <View style={styles.row}>
      <IconButton
        icon="home"
        label="Back to Home"
        size={size}
        onPress={() => navigation.goBack()}
      />
      <View style={[styles.group, isShortScreen && styles.shortGroup]}>
        <IconButton
          icon={isVoiceEnabled ? "volume-2" : "volume-x"}
          label={isVoiceEnabled ? "Mute voice guidance" : "Unmute voice guidance"}
          color={isVoiceEnabled ? "textPrimary" : "danger"}
          size={size}
          onPress={() => settings.updateSettings({ isVoiceEnabled: !isVoiceEnabled })}
        />
        {cameraMode === "follow" ? (
          <IconButton
            icon="maximize"
            label="Show the whole route"
            size={size}
            onPress={() => onCameraModeChange("overview")}
          />
        ) : (
          <IconButton
            icon="navigation"
            label="Recenter"
            color="info"
            size={size}
            onPress={() => onCameraModeChange("follow")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  group: { gap: spacing.sm, pointerEvents: "box-none" },
  shortGroup: { flexDirection: "row" },
});
