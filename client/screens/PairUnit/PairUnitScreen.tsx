import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CallDispatchButton } from "@/components/CallDispatchButton";
import { ErrorNotice } from "@/components/ErrorNotice";
import { ListCard } from "@/components/ListCard";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SectionLabel } from "@/components/SectionLabel";
import { spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppStore } from "@/hooks/useAppStore";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";

import { pairingErrorMessages, selectPairingStep } from "./pairingTexts";
import { ScanRadar } from "./ScanRadar";
import { UnitRow } from "./UnitRow";

export function PairUnitScreen(): ReactElement {
  const navigation = useNavigation();
  const { device, unit } = useServices();
  const step = useAppStore("unit", selectPairingStep);
  const isBluetoothOn = useAppStore("unit", (state) => state.bluetoothState === "on");
  const isScanning = useAppStore("unit", (state) => state.scanState === "scanning");
  const results = useAppStore("unit", (state) => state.scanResults);
  const attempt = useAppStore("unit", (state) => state.pairingAttempt);
  const bluetoothFix = useAsyncAction(() => unit.enableBluetooth());
  const isPairing = attempt?.errorCode === null;
  const hasResults = isBluetoothOn && results.length > 0;
  useAnnouncement(step.title);

  useEffect(() => {
    if (!isBluetoothOn) return;
    unit.startScan();
    return () => unit.stopScan();
  }, [unit, isBluetoothOn]);

  async function pairUnit(deviceId: string): Promise<void> {
    const isPaired = await unit.pairUnit(deviceId);
    device.feedback.playHaptic(isPaired ? "success" : "warning");
    if (isPaired && navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice message={bluetoothFix.errorMessage} />
      {step.fixLabel && <Button label={step.fixLabel} onPress={bluetoothFix.runAction} />}
      {isBluetoothOn && (
        <View style={styles.actions}>
          {attempt?.errorCode && <CallDispatchButton variant="outline" style={styles.grow} />}
          <Button
            label={isScanning ? "Scanning" : "Scan again"}
            variant={isScanning || hasResults ? "outline" : "filled"}
            isPending={isScanning}
            isDisabled={isPairing}
            onPress={() => unit.startScan()}
            style={styles.grow}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Pair your unit" onBack={() => navigation.goBack()} />}
      footer={footer}
    >
      <View
        aria-live="polite"
        collapsable={false}
        style={[styles.status, !hasResults && styles.grow]}
      >
        <ScanRadar icon={step.icon} tone={step.tone} isPulsing={isScanning || isPairing} />
        <AppText variant="heading" role="heading" align="center" style={styles.title}>
          {step.title}
        </AppText>
        <AppText color="textMuted" align="center" style={styles.message}>
          {step.message ?? (attempt?.errorCode && pairingErrorMessages[attempt.errorCode])}
        </AppText>
      </View>
      {hasResults && (
        <>
          <SectionLabel title="Nearby units" />
          <ListCard>
            {results.map((result) => (
              <UnitRow
                key={result.deviceId}
                result={result}
                attempt={attempt?.deviceId === result.deviceId ? attempt : null}
                onPress={isPairing ? undefined : () => void pairUnit(result.deviceId)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "center", justifyContent: "center", gap: spacing.xs },
  title: { marginTop: spacing.md },
  // Two lines, so that the list does not move when the message changes.
  message: { maxWidth: 300, minHeight: 44 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  grow: { flexGrow: 1 },
});
