export { getPublicKey, signUnitToken } from "./signatures";
export { SimulatedBleTransport } from "./SimulatedBleTransport";
export { SimulatedUnit } from "./SimulatedUnit";
