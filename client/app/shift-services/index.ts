// Not lazy on a phone: a background launch needs the GPS task defined as the bundle loads.
export { startShiftServices } from "./start";
