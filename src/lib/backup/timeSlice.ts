/**
 * The longest run of synchronous work between two yields to the event loop, which keep the crisis
 * bar responsive. A yield can cost a whole frame, so a shorter slice would mostly wait.
 */
export const TIME_SLICE_MS = 40;
