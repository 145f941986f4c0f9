import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { spacing } from "@/constants/layout";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useServices } from "@/hooks/useServices";
import type { OfferPhase } from "@/stores/offerStore";

export function OfferActions({ phase }: { phase: OfferPhase }): ReactElement {
  const { offers } = useServices();
  const isShortScreen = useIsShortScreen();
  const acceptance = useAsyncAction(() => offers.acceptOffer());
  const refusal = useAsyncAction(() => offers.declineOffer());
  const isAccepting = phase === "accepting";
  const hasFailed = phase === "failed";

  return (
    <>
      <ErrorNotice
        message={
          hasFailed
            ? "Couldn't accept the job. Check your connection."
            : (acceptance.errorMessage ?? refusal.errorMessage)
        }
      />
      <View style={[styles.actions, isShortScreen && styles.shortActions]}>
        <Button
          label={hasFailed ? "Try again" : "Accept"}
          isPending={isAccepting}
          onPress={acceptance.runAction}
          style={styles.acceptButton}
        />
        <Button
          label="Decline"
          variant={isShortScreen ? "outline" : "text"}
          tone="neutral"
          isDisabled={isAccepting}
          onPress={refusal.runAction}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  shortActions: { flexDirection: "row-reverse", gap: spacing.md },
  acceptButton: { flexGrow: 1 },
});
