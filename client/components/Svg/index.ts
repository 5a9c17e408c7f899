export { default, Circle, Line, Path, Rect, Text } from "react-native-svg";
