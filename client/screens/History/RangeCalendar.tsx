import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type CalendarProps, type DateData } from "react-native-calendars";

import { AppText } from "@/components/AppText";
import { PeriodStepper } from "@/components/PeriodStepper";
import { SpringPressable } from "@/components/SpringPressable";
import { radii, sizes, spacing } from "@/constants/layout";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { addDaysToDate, type DateRange, getMonthStartDate, getWeekRange } from "@/lib/calendar";

type Marking = NonNullable<CalendarProps["markedDates"]>[string];

const MONDAY_INDEX = 1;
const MAX_MONTH_LENGTH = 31;

// The calendar reads its theme once, so every colour is in `DayCell`, which follows the app's theme.
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

interface RangeCalendarProps {
  dates: DateRange | null;
  /** The last date that can be selected. */
  today: string;
  onSelectDate: (date: string) => void;
}

function markDates(
  monthStartDate: string,
  { dates, today }: RangeCalendarProps,
): Record<string, Marking> {
  const markings: Record<string, Marking> = {};
  for (let index = 0; index < MAX_MONTH_LENGTH; index += 1) {
    const date = addDaysToDate(monthStartDate, index);
    markings[date] = {
      selected: dates !== null && dates.startDate <= date && date <= dates.endDate,
      startingDay: date === dates?.startDate,
      endingDay: date === dates?.endDate,
      today: date === today,
      disabled: date > today,
    };
  }
  return markings;
}

/** The calendar's own header has English names only, so this one replaces it. */
export function RangeCalendar(props: RangeCalendarProps): ReactElement {
  const { dates, today, onSelectDate } = props;
  const { formatCalendarDate } = useFormatter();
  const [monthStartDate, setMonthStartDate] = useState(getMonthStartDate(dates?.endDate ?? today));
  const monday = getWeekRange(today).startDate;

  function stepMonth(step: number): void {
    setMonthStartDate(
      getMonthStartDate(addDaysToDate(monthStartDate, step > 0 ? MAX_MONTH_LENGTH : -1)),
    );
  }

  return (
    <View>
      <PeriodStepper
        periodName="month"
        hasNext={monthStartDate < getMonthStartDate(today)}
        onStep={stepMonth}
      >
        <AppText variant="subheading" role="heading">
          {formatCalendarDate(monthStartDate, "monthYear")}
        </AppText>
      </PeriodStepper>
      <View aria-hidden style={styles.weekdays}>
        {Array.from({ length: 7 }, (_, index) => (
          <AppText
            key={index}
            variant="label"
            color="textMuted"
            align="center"
            style={styles.weekday}
          >
            {formatCalendarDate(addDaysToDate(monday, index), "weekdayInitial")}
          </AppText>
        ))}
      </View>
      <Calendar
        initialDate={monthStartDate}
        firstDay={MONDAY_INDEX}
        hideExtraDays
        disableMonthChange
        markedDates={markDates(monthStartDate, props)}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
        customHeader={HiddenHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

function HiddenHeader(): null {
  return null;
}

interface DayCellProps {
  date?: DateData;
  marking?: Marking;
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement | null {
  const { colors, tints } = useTheme();
  const { formatCalendarDate, formatNumber } = useFormatter();
  if (!date) return null;
  const isEndpoint = marking.startingDay || marking.endingDay;

  return (
    <SpringPressable
      aria-label={formatCalendarDate(date.dateString, "full")}
      aria-selected={marking.selected}
      disabled={marking.disabled}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      {marking.selected && (
        <View
          style={[
            styles.band,
            {
              backgroundColor: tints.primary,
              start: marking.startingDay ? "50%" : 0,
              end: marking.endingDay ? "50%" : 0,
            },
          ]}
        />
      )}
      <View
        style={[
          styles.circle,
          marking.today && { borderWidth: 1, borderColor: colors.primary },
          isEndpoint && { backgroundColor: colors.primary },
          marking.disabled && styles.disabled,
        ]}
      >
        <AppText
          variant={marking.selected ? "bodyStrong" : "body"}
          color={isEndpoint ? "onPrimary" : "textPrimary"}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(date.day)}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const CIRCLE_SIZE = 40;

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingVertical: spacing.xs },
  weekday: { flex: 1 },
  // Six rows, so that the month buttons do not move from one month to the next.
  calendar: { minHeight: 6 * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
  cell: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    height: sizes.touchTarget,
  },
  band: { position: "absolute", height: CIRCLE_SIZE },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  disabled: { opacity: 0.3 },
});
