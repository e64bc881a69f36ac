/** WCAG 2 relative luminance of a #rrggbb colour. */
function computeLuminance(colour) {
  const [red, green, blue] = [...Buffer.from(colour.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function computeContrast(...colours) {
  const [darker, lighter] = colours.map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}
