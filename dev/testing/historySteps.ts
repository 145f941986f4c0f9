import { screen } from "@testing-library/react-native";

import { pressControl } from "./renderApp";

export function openTab(name: "Home" | "History" | "Earnings"): Promise<void> {
  return pressControl("tab", name);
}

/** Visits Shift Home, History and Earnings, and throws unless each shows these totals for today. */
export async function expectTodayTotals(
  jobCount: number,
  energyKwh: string,
  earnings: string,
): Promise<void> {
  await openTab("Home");
  screen.getByLabelText(`Jobs today: ${jobCount}`);
  screen.getByLabelText(`kWh today: ${energyKwh}`);
  screen.getAllByText(earnings);

  await openTab("History");
  screen.getByRole("heading", { name: "Today" });
  screen.getByText(`${energyKwh} kWh · ${earnings}`);

  await openTab("Earnings");
  await pressControl("radio", "Day");
  screen.getByLabelText(`Earnings, Today: ${earnings}`);
  screen.getByLabelText(`Energy delivered: ${energyKwh} kWh`);
  screen.getByLabelText(`Jobs: ${jobCount}`);
}
