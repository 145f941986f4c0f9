import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { SpringPressable } from "@/components/SpringPressable";
import { radii, sizes, spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";
import { useTheme } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import {
  createDateRange,
  DATE_PRESETS,
  type DateFilter,
  resolveDateFilter,
} from "@/lib/history/dateFilter";
import { getDateRangeLabel } from "@/lib/history/dateLabels";

import { RangeCalendar } from "./RangeCalendar";

interface DateRangeSheetProps {
  filter: DateFilter;
  onApply: (filter: DateFilter) => void;
  onClose: () => void;
}

export function DateRangeSheet({ filter, onApply, onClose }: DateRangeSheetProps): ReactElement {
  const { colors, tints } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const isShortScreen = useIsShortScreen();
  const [draft, setDraft] = useState(filter);
  // The first of the two presses that make a range.
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const dates = resolveDateFilter(draft, today);

  function selectDate(date: string): void {
    setDraft(createDateRange(anchorDate ?? date, date));
    setAnchorDate(anchorDate === null ? date : null);
  }

  return (
    <BottomSheet
      isVisible
      title="Date range"
      onClose={onClose}
      footer={
        <Button
          label={
            dates
              ? `Show ${getDateRangeLabel(dates, today, formatter)}`
              : "Pick a first and last day"
          }
          isDisabled={dates === null}
          onPress={() => onApply(draft)}
        />
      }
    >
      <ScrollView
        role="radiogroup"
        aria-label="Presets"
        horizontal={isShortScreen}
        scrollEnabled={isShortScreen}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.presets, !isShortScreen && styles.presetGrid]}
      >
        {DATE_PRESETS.map((preset) => (
          <SpringPressable
            key={preset}
            role="radio"
            aria-label={preset}
            aria-checked={preset === draft}
            onPress={() => onApply(preset)}
            style={[
              styles.preset,
              isShortScreen ? styles.presetInRow : styles.presetInGrid,
              { backgroundColor: preset === draft ? colors.primary : tints.neutral },
            ]}
          >
            <AppText
              variant="calloutStrong"
              color={preset === draft ? "onPrimary" : "textPrimary"}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {preset}
            </AppText>
          </SpringPressable>
        ))}
      </ScrollView>
      <RangeCalendar dates={dates} today={today} onSelectDate={selectDate} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: "row", gap: spacing.sm },
  presetGrid: { flexWrap: "wrap" },
  presetInGrid: { flexBasis: "30%", flexGrow: 1 },
  presetInRow: { paddingHorizontal: spacing.md },
  preset: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});
