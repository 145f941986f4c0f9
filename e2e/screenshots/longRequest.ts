/** A request whose texts test wrapping and truncation. */
export const LONG_REQUEST = {
  vehicleMake: "Mercedes-Benz",
  vehicleModel: "EQS 580 4MATIC SUV Pinnacle Edition",
  vehicleColor: "Obsidian Black Metallic",
  parkingNote:
    "Use the delivery ramp behind the hotel, not the main entrance. The gate code is 4821. " +
    "The car is on level P3 in bay 214, behind the second pillar. Please call before you open the charge port.",
};
