import { Fragment, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** Three columns of a small phone have no width for more. */
const MAX_FONT_SCALE = 1.3;

interface Stat {
  label: string;
  value: string;
  unit?: string;
}

interface StatRowProps {
  stats: Stat[];
  isRaised?: boolean;
}

export function StatRow({ stats, isRaised }: StatRowProps): ReactElement {
  return (
    <Card isRaised={isRaised} style={styles.row}>
      {stats.map(({ label, value, unit }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider isVertical />}
          <View
            accessible
            aria-label={`${label}: ${value}${unit ? ` ${unit}` : ""}`}
            style={styles.stat}
          >
            <View style={styles.quantity}>
              <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {value}
              </AppText>
              {unit ? (
                <AppText
                  variant="captionStrong"
                  color="textMuted"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {unit}
                </AppText>
              ) : null}
            </View>
            <AppText
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { flex: 1, alignItems: "center", paddingHorizontal: spacing.xs },
  quantity: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: 3,
  },
});
