import { screen } from "@testing-library/react-native";

import { createTestApp } from "../../dev/testing/createTestApp";
import { renderApp } from "../../dev/testing/renderApp";
import { setFontScale } from "../../dev/testing/setFontScale";

test.each([
  [1, 1],
  [2, 0],
])(
  "at font scale %d, Session Control has %d gauges above its checklist",
  async (fontScale, expectedCount) => {
    setFontScale(fontScale);
    const app = await createTestApp();
    await app.arriveAtJob();
    await renderApp(app);
    expect(screen.queryAllByRole("progressbar")).toHaveLength(expectedCount);
  },
);

test("with large text a job's row does not truncate the vehicle's name", async () => {
  setFontScale(2);
  const app = await createTestApp();
  app.server.addFinishedJob({ vehicleMake: "Ford", vehicleModel: "Mustang Mach-E" });
  await app.signIn();
  await renderApp(app);
  expect(screen.getByText("Ford Mustang Mach-E").props.numberOfLines).toBeUndefined();
});
