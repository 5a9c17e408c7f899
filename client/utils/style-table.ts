import { StyleSheet, type TextStyle } from "react-native";

/**
 * One style for each entry of a table of tokens. On the web a registered style is a ready class,
 * while one written in place is compiled again each time that its view draws.
 */
export function styleTable<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
