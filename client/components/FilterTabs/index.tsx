import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";

interface FilterTabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function FilterTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterTabsProps<Value>): ReactNode {
  const { isWide } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" aria-label={label} style={[styles.tabs, styles.fill]}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, !isWide && styles.fill]}
            >
              <Text weight={selected ? "bold" : "medium"} tone={selected ? undefined : "muted"}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <View style={styles.count}>
                  <Text size="caption" weight="semibold" tone="neutral" numeric>
                    {option.count}
                  </Text>
                </View>
              )}
              {selected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: color.rule },
  fill: { flexGrow: 1 },
  tabs: { flexDirection: "row" },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  count: { paddingHorizontal: 6, borderRadius: radius.full, backgroundColor: color.track },
  underline: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: color.focus,
  },
});
