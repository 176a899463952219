function parseColor(color) {
  if (color === 'transparent') {
    return { channels: [0, 0, 0], alpha: 0 };
  }
  if (color.startsWith('#')) {
    return { channels: color.match(/\w\w/g).map(hex => parseInt(hex, 16)), alpha: 1 };
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return { channels: [red, green, blue], alpha };
}

function compositeLayers(layers) {
  return layers
    .map(parseColor)
    .reduceRight(
      (lowerChannels, { channels, alpha }) =>
        channels.map((channel, index) => channel * alpha + lowerChannels[index] * (1 - alpha)),
      [0, 0, 0],
    );
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. `backgrounds` is ordered from the top layer to an opaque one. */
export function calculateContrastRatio(foreground, backgrounds) {
  const luminances = [[foreground, ...backgrounds], backgrounds]
    .map(compositeLayers)
    .map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
