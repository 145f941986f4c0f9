import { findPaintColor } from "./vehicleColor";

test("a colour word is found within a paint's name", () => {
  expect(findPaintColor("Deep BLUE Metallic")).toBe("#3B6FDB");
});

test.each(["Stealth", "Tired", "constructor", ""])("%j has no swatch", (description) => {
  expect(findPaintColor(description)).toBeNull();
});
