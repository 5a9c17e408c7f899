export { default } from "./pressable";
