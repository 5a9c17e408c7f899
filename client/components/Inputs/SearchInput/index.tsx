import debounce from "lodash.debounce";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import TextInput from "@/components/Inputs/TextInput";
import { size, space } from "@/constants/theme";
import { useText } from "@/locales/en/kit";

const PAUSE_MS = 250;

interface SearchInputProps {
  label: string;
  /** The search in force, where something other than typing can change it. */
  value?: string;
  /** Called with the trimmed text once typing pauses. */
  onChange: (text: string) => void;
}

export default function SearchInput({ label, value = "", onChange }: SearchInputProps): ReactNode {
  const t = useText();
  const [typed, setTyped] = useState<string>();
  const [reported, setReported] = useState<string>();
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== reported) setTyped(undefined);
  }
  const text = typed ?? value;
  const report = useEffectEvent((search: string) => {
    setReported(search);
    onChange(search);
  });

  useEffect(() => {
    if (typed === undefined) return;
    const afterPause = debounce(() => report(typed.trim()), PAUSE_MS);
    afterPause();
    return afterPause.cancel;
  }, [typed]);

  return (
    <TextInput
      kind="search"
      label={label}
      placeholder={label}
      hideLabel
      value={text}
      onChange={setTyped}
      left={
        <View style={styles.glass}>
          <Icon name="search" size={size.smallIcon} tone="muted" />
        </View>
      }
      right={
        text ? (
          <IconButton
            icon="close"
            label={t("field.clear")}
            tone="muted"
            onPress={() => setTyped("")}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ glass: { marginLeft: space.md, marginRight: -space.xs } });
