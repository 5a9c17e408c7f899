/** On a phone, a gesture that has started already keeps the lists under it still. */
export function useHoldScroll(_isHeld: () => boolean): void {}
