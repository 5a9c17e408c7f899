import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import type { ReactNode } from "react";
import type { GlyphProps } from "./props";

// The page declares the font. The library's component would search the style sheets for it each time.
export default function Glyph({ name, size, color }: GlyphProps): ReactNode {
  return (
    <div aria-hidden className="box icon" style={{ fontSize: size, color }}>
      {String.fromCodePoint(glyphs[name])}
    </div>
  );
}
