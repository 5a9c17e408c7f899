/** A phone draws the screen beneath during a transition, so it is left as it is. */
export const screenLayout = undefined;
