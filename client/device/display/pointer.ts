/** Whether the reader points with a mouse, which needs smaller targets than a thumb. */
export const hasMouse: boolean = false;
