import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { ServicesContext } from "@/hooks/useServices";

import { FakeFeedback } from "../../dev/standIns/FakeFeedback";
import { Skeleton } from "./Skeleton";
import { SpringPressable } from "./SpringPressable";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

jest.useFakeTimers();

function advanceAnimations() {
  act(() => jest.advanceTimersByTime(600));
}

describe.each([
  { isMotionReduced: false, expectedScale: 0.97, isPulseExpected: true },
  { isMotionReduced: true, expectedScale: 1, isPulseExpected: false },
])("reduced motion: $isMotionReduced", ({ isMotionReduced, expectedScale, isPulseExpected }) => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(isMotionReduced);
  });

  test(`a pressed control dims and has the scale ${expectedScale}`, () => {
    render(
      <ServicesContext value={{ device: { feedback: new FakeFeedback() } }}>
        <SpringPressable onPress={jest.fn()} style={{ height: 44 }}>
          {null}
        </SpringPressable>
      </ServicesContext>,
    );
    fireEvent(screen.getByRole("button"), "pressIn");
    advanceAnimations();
    const { opacity, transform } = getAnimatedStyle(screen.getByRole("button"));
    expect(opacity).toBeCloseTo(0.8);
    expect(transform[0].scale).toBeCloseTo(expectedScale);
  });

  test(`a skeleton pulses: ${isPulseExpected}`, () => {
    render(<Skeleton height={20} />);
    const initialOpacity = getAnimatedStyle(screen.root).opacity;
    advanceAnimations();
    expect(getAnimatedStyle(screen.root).opacity !== initialOpacity).toBe(isPulseExpected);
  });
});
