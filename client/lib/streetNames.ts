const QUADRANTS: ReadonlyMap<string, string> = new Map([
  ["Northwest", "NW"],
  ["Northeast", "NE"],
  ["Southwest", "SW"],
  ["Southeast", "SE"],
]);

const STREET_TYPES: ReadonlyMap<string, string> = new Map([
  ["Street", "St"],
  ["Avenue", "Ave"],
  ["Boulevard", "Blvd"],
  ["Road", "Rd"],
  ["Drive", "Dr"],
  ["Place", "Pl"],
  ["Parkway", "Pkwy"],
]);

/** The first word is the name itself, as in "Northwest Drive", and stays whole. */
function abbreviateWords(text: string, abbreviations: ReadonlyMap<string, string>): string {
  return text
    .split(" ")
    .map((word, index) => (index === 0 ? word : (abbreviations.get(word) ?? word)))
    .join(" ");
}

/** Shortens "U Street Northwest" to "U Street NW". */
export function abbreviateQuadrants(text: string): string {
  return abbreviateWords(text, QUADRANTS);
}

/** Shortens "U Street Northwest" to "U St NW". */
export function abbreviateStreetName(name: string): string {
  return abbreviateWords(abbreviateQuadrants(name), STREET_TYPES);
}
