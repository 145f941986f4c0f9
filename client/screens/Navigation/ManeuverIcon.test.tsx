import { render, screen } from "@testing-library/react-native";

import { prepareRoute } from "@/lib/route";

import { createRoute } from "../../../dev/testing/routes";
import { ManeuverIcon } from "./ManeuverIcon";

test.each([
  ["right", "three quarters anticlockwise", "1 0"],
  ["left", "one quarter clockwise", "0 1"],
])(
  "with %s-hand traffic, a roundabout's left exit is %s",
  (drivingSide, _description, expectedArcFlags) => {
    const legs = [
      { type: "depart", streetName: "Mill Street", path: [[0, 200]] },
      { type: "roundabout", streetName: "", roundaboutExit: 1, path: [[-20, 220]] },
      { type: "roundabout_exit", streetName: "Ash Lane", path: [[-300, 220]] },
    ];
    const route = prepareRoute(createRoute(legs, drivingSide));

    render(<ManeuverIcon route={route} step={route.steps[1]} size={48} color="white" />);

    expect(screen.getByTestId("roundabout-arc").props.d).toContain(
      `A10 10 0 ${expectedArcFlags} 14.00 24.00`,
    );
  },
);
