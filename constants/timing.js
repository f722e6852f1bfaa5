export const TRANSITION_MS = 220;
export const TOAST_MS = 3000;
export const ACTION_TOAST_MS = 7000;
export const DOUBLE_TAP_MS = 400;
