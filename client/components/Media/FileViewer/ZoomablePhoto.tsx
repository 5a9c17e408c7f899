import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { clamp } from "@/utils/clamp";
import { TAP_ZOOM, type ZoomablePhotoProps } from "./zoom";

const within = (value: number, reach: number): number => clamp(value, -reach, reach);

export default function ZoomablePhoto({
  uri,
  label,
  zoom,
  onZoom,
}: ZoomablePhotoProps): ReactElement {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const inFrame = (x: number, y: number): typeof offset => ({
    x: within(x, (frame.width * (zoom - 1)) / 2),
    y: within(y, (frame.height * (zoom - 1)) / 2),
  });

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => onZoom(zoom * scaleChange)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        setOffset(({ x, y }) => inFrame(x + changeX, y + changeY)),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onEnd(() => onZoom(zoom > 1 ? 1 : TAP_ZOOM)),
  );
  const { x, y } = inFrame(offset.x, offset.y);

  // On Android a modal is outside the app's own gesture root.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={[
              styles.frame,
              { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] },
            ]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
});
