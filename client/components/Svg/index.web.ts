// A browser's own elements take the same props, and the library would add 12 KB to the first load.
export default "svg";
export const Circle = "circle";
export const Line = "line";
export const Path = "path";
export const Rect = "rect";
export const Text = "text";
