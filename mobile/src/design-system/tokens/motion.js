export const motion = {
  durationMs: { fast: 160, normal: 240, slow: 320 },
  pressedScale: 0.97,
  pressedOpacity: 0.72,
};
