export function playHaptic(): void {
  // The Vibration API is too coarse for interface feedback.
}
