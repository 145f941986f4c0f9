import { applyOpacity, darkTheme, heroGradients, lightTheme, toneColorNames } from "./theme";

const MIN_CONTRAST = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(firstValues, secondValues) {
  return firstValues.flatMap((first) => secondValues.map((second) => [first, second]));
}

test("getContrast matches WCAG's reference values", () => {
  expect(getContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(getContrast("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

describe.each([
  ["dark", darkTheme],
  ["light", lightTheme],
])("contrast of the %s theme", (_name, { colors, tints, map }) => {
  const textColorNames = ["textPrimary", ...Object.values(toneColorNames)];

  test.each(createPairs(textColorNames, ["background", "surface", "surfaceRaised"]))(
    "%s on %s",
    (text, background) => {
      expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test.each(
    Object.entries(toneColorNames).flatMap(([tone, text]) =>
      createPairs([...new Set([text, "textPrimary", "textMuted"])], [tone]),
    ),
  )("%s on the %s tint", (text, tone) => {
    expect(getContrast(colors[text], tints[tone])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(Object.values(toneColorNames))("onPrimary on a button filled with %s", (fill) => {
    expect(getContrast(colors.onPrimary, colors[fill])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test.each(
    createPairs(
      ["onHero", "onHeroMuted", "heroAccent", "heroWarning"],
      Object.values(heroGradients).flat(),
    ),
  )("%s on the gradient stop %s", (text, stop) => {
    expect(getContrast(colors[text], stop)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  test("map labels on land", () => {
    expect(getContrast(map.label, map.land)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test("applyOpacity appends a two-digit alpha channel", () => {
  expect([0.02, 1].map((opacity) => applyOpacity("#00FF88", opacity))).toEqual([
    "#00FF8805",
    "#00FF88ff",
  ]);
});
