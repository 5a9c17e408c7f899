import { createElement, type CSSProperties, type ReactElement } from "react";
import { StyleSheet, type StyleProp, type TextStyle } from "react-native";
import type { SharedProps } from "./props";

type Style = StyleProp<TextStyle>;
type Compiled = [className: string, inline: CSSProperties | null];

// react-native-web's StyleSheet is also the function that its own components compile styles with.
const compile = StyleSheet as unknown as (style: Style) => Compiled;

/** One node for each run of style objects that has been seen. */
interface Seen {
  next?: WeakMap<object, Seen>;
  compiled?: Compiled;
}

const noStyle: Seen = {};

function nodeFor(style: Style, from: Seen): Seen {
  if (!style) return from;
  if (Array.isArray(style)) {
    let node = from;
    for (let index = 0; index < style.length; index++) node = nodeFor(style[index] as Style, node);
    return node;
  }
  from.next ??= new WeakMap();
  let node = from.next.get(style);
  if (!node) from.next.set(style, (node = {}));
  return node;
}

/**
 * A plain element with React Native styles, for the kit's web twins. react-native-web's own views
 * each run a dozen hooks and sort 130 props. `index.html` gives each `baseClass` its defaults.
 */
export function element<Props extends SharedProps & { style?: Style }>(
  tag: string,
  baseClass: string,
  { style, testID, accessible: _phoneOnly, ...attributes }: Props,
): ReactElement {
  const [classes, inline] = (nodeFor(style, noStyle).compiled ??= compile(style));
  const own = { className: `${baseClass} ${classes}`, style: inline, "data-testid": testID };
  return createElement(tag, Object.assign(attributes, own));
}
