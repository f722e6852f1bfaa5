// Each property lists evenly spaced keyframes. Distances are fractions of the scene's size, and angles are degrees.
// With reduced motion, only the last keyframe is shown.
const REACTION_MS = 1500;
const HATCH_MS = 2600;

export const MOTIONS = {
  idle: { durationMs: 3200, isLooping: true, scaleY: [1, 1.02, 1.03, 1.02, 1], rotate: [0, -1.2, 0, 1.2, 0] },
  wiggle: { durationMs: 700, rotate: [0, -7, 6, -4, 2, 0] },
  chew: {
    durationMs: REACTION_MS,
    scaleX: [1, 1, 1, 1, 1.06, 0.98, 1.06, 0.98, 1.05, 1],
    scaleY: [1, 1, 1, 1.03, 0.92, 1.03, 0.92, 1.03, 0.94, 1],
  },
  hop: {
    durationMs: REACTION_MS,
    translateY: [0, 0.01, -0.08, -0.1, 0, -0.08, -0.1, 0, 0],
    rotate: [0, 0, -6, -8, 0, 6, 8, 0, 0],
    scaleY: [1, 0.92, 1.04, 1, 0.92, 1.04, 1, 0.94, 1],
  },
  food: {
    durationMs: REACTION_MS / 2,
    translateX: [0.36, 0.3, 0.16, 0, 0],
    translateY: [-0.3, -0.3, -0.2, -0.04, -0.04],
    opacity: [0, 1, 1, 1, 0],
  },
  toy: { durationMs: REACTION_MS, translateY: [-0.6, -0.4, 0, -0.2, -0.24, 0, -0.08, 0, 0] },
  hearts: { durationMs: REACTION_MS, translateY: [0.12, 0.12, 0.04, 0], opacity: [0, 0, 1, 1] },
  hatchEgg: {
    durationMs: HATCH_MS / 2,
    rotate: [0, -4, 4, 0, 0, -8, 8, -8, 0, -12, 12, -12, 12, 0],
    opacity: [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0],
  },
  hatchChick: {
    durationMs: HATCH_MS,
    opacity: [0, 0, 0, 0, 0, 1, 1, 1, 1, 1, 1, 1],
    scaleX: [0.6, 0.6, 0.6, 0.6, 0.6, 0.7, 1, 1.06, 0.98, 1, 1, 1],
    scaleY: [0.6, 0.6, 0.6, 0.6, 0.6, 0.8, 1.18, 0.92, 1.04, 1, 1, 1],
  },
  hatchShell: {
    durationMs: HATCH_MS,
    opacity: [0, 0, 0, 0, 0, 1, 1, 0.6, 0, 0, 0],
    translateY: [0, 0, 0, 0, 0, -0.03, -0.18, -0.22, -0.16, 0, 0],
    rotate: [0, 0, 0, 0, 0, -4, -18, -34, -50, 0, 0],
  },
  confetti: {
    durationMs: HATCH_MS,
    opacity: [0, 0, 0, 0, 1, 1, 1, 1],
    scaleX: [0.4, 0.4, 0.4, 0.4, 0.9, 1.04, 1, 1],
    scaleY: [0.4, 0.4, 0.4, 0.4, 0.9, 1.04, 1, 1],
  },
};
