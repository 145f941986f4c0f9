import type { ReactElement } from "react";

import { App } from "@/App";
import { StreetMap } from "@/components/map/StreetMap";

import { DevFrame } from "./panel/DevFrame";
import { DevPanel } from "./panel/DevPanel";
import type { World } from "./world/World";

interface DevRootProps {
  world: World;
  receiverUrl: string;
  hasPanel: boolean;
}

export function DevRoot({ world, receiverUrl, hasPanel }: DevRootProps): ReactElement {
  const app = <App services={world.services} MapView={StreetMap} />;
  if (!hasPanel) return app;
  return <DevFrame panel={<DevPanel world={world} receiverUrl={receiverUrl} />}>{app}</DevFrame>;
}
