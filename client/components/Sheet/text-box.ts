import { createContext, type ComponentType, type Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

export type TextBox = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** A phone's sheet rises for the keyboard only when its fields use the sheet library's own input. */
export const TextBoxContext = createContext<{ TextBox: TextBox }>({ TextBox: TextInput });
