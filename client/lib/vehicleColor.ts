const PAINT_COLORS = new Map([
  ["black", "#16181D"],
  ["white", "#F8FAFC"],
  ["silver", "#C3C9D2"],
  ["gray", "#7B8494"],
  ["grey", "#7B8494"],
  ["blue", "#3B6FDB"],
  ["navy", "#1E3A8A"],
  ["teal", "#14969B"],
  ["green", "#2F9E5B"],
  ["yellow", "#F5CE2E"],
  ["gold", "#CFA63B"],
  ["orange", "#F07F23"],
  ["red", "#DC3535"],
  ["maroon", "#7F1D2D"],
  ["pink", "#EE7FB2"],
  ["purple", "#8250C8"],
  ["brown", "#80552F"],
  ["beige", "#D9C7A5"],
]);

/** Returns a swatch for free text such as "Deep Blue Metallic", or null if it names no known colour. */
export function findPaintColor(description: string): string | null {
  for (const word of description.toLowerCase().split(/[^a-z]+/)) {
    const color = PAINT_COLORS.get(word);
    if (color) return color;
  }
  return null;
}
