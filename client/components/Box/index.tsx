import type { ComponentType } from "react";
import { View } from "react-native";
import type { BoxProps } from "./props";

/** A `View` that neither measures itself nor takes touches, which a browser draws far sooner. */
const Box: ComponentType<BoxProps> = View;

export default Box;
