import type { ComponentType } from "react";
import { Text } from "react-native";
import type { BaseTextProps } from "./props";

const BaseText: ComponentType<BaseTextProps> = Text;

export default BaseText;
