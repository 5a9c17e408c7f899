import { useRef, type ReactElement } from "react";
import { View } from "react-native";
import SignatureCanvas, { type SignatureViewRef } from "react-native-signature-canvas";
import { color } from "@/constants/theme";
import type { PadProps } from "./pad-props";

const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export default function Pad({ label, width, height, onStroke, onTouch }: PadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <View
      accessibilityLabel={label}
      style={{ width, height }}
      onTouchStart={() => onTouch(true)}
      onTouchEnd={() => onTouch(false)}
      onTouchCancel={() => onTouch(false)}
    >
      <SignatureCanvas
        ref={canvas}
        imageType="image/png"
        penColor={color.ink}
        backgroundColor={color.page}
        webStyle={BARE_CANVAS}
        // On Android this keeps the page's scroll view from taking over a vertical stroke.
        nestedScrollEnabled
        onEnd={() => canvas.current?.readSignature()}
        onOK={onStroke}
      />
    </View>
  );
}
