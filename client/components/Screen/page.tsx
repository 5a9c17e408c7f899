import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native";
import type { BoxProps } from "@/components/Box/props";

/** Keeps a screen clear of the keyboard. */
export default function Page(props: Pick<BoxProps, "style" | "children">): ReactNode {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
