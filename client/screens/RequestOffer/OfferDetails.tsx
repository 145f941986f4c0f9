import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { Offer } from "@/api/types";
import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { StatRow } from "@/components/StatRow";
import { VehicleRow } from "@/components/VehicleCard";
import { spacing } from "@/constants/layout";
import { useAppStore } from "@/hooks/useAppStore";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { OfferCountdown } from "./OfferCountdown";

function OfferStats({ offer }: { offer: Offer }): ReactElement {
  const { formatNumber, getDistanceQuantity, getMinutesQuantity } = useFormatter();
  const availableKwh = useAppStore("unit", (state) => state.availableKwh);
  return (
    <StatRow
      isRaised
      stats={[
        { label: "Drive", ...getMinutesQuantity(offer.driveSeconds) },
        { label: "Straight line", ...getDistanceQuantity(offer.distanceM) },
        availableKwh === null
          ? { label: "To deliver", value: formatNumber(offer.estimatedKwh), unit: "kWh" }
          : { label: "In your unit", value: formatNumber(Math.floor(availableKwh)), unit: "kWh" },
      ]}
    />
  );
}

export function OfferDetails({
  offer,
  expiresAt,
}: {
  offer: Offer;
  expiresAt: number;
}): ReactElement {
  const { formatEnergy, formatMoney } = useFormatter();
  const isShortScreen = useIsShortScreen();
  const payout = formatMoney(offer.estimatedPayout, offer.currency);
  const payoutLabel = offer.isPayoutApproximate ? "Approximate payout" : "Estimated payout";

  return (
    <>
      <View style={styles.header}>
        <View
          accessible
          role="heading"
          aria-label={`New request. ${payoutLabel}: ${payout}`}
          style={styles.payout}
        >
          <AppText variant="label" color="primary">
            New request
          </AppText>
          <AppText
            variant={isShortScreen ? "figureSmall" : "figure"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {offer.isPayoutApproximate ? `≈ ${payout}` : payout}
          </AppText>
          <AppText variant="callout" color="textMuted">
            {payoutLabel}
          </AppText>
        </View>
        <OfferCountdown expiresAt={expiresAt} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={isShortScreen ? styles.shortContent : styles.content}
      >
        <OfferStats offer={offer} />
        <VehicleRow vehicle={offer} />
        {offer.deliverableKwh !== null && (
          <Notice
            icon="battery"
            message={`Your unit can deliver only ${formatEnergy(offer.deliverableKwh, 1)}.`}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  payout: { flex: 1 },
  content: { gap: spacing.lg, paddingVertical: spacing.xs },
  shortContent: { gap: spacing.sm },
});
