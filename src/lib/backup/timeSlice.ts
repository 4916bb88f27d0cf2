/**
 * The longest run of synchronous work between two yields to the event loop, which keep the crisis
 * bar responsive. On React Native @noble/hashes yields with `setTimeout(0)`, which fires on the next
 * frame, so a shorter slice would mostly wait.
 */
export const TIME_SLICE_MS = 40;
