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
  /** Called with the trimmed text once typing pauses. */
  onChange: (text: string) => void;
}

export default function SearchInput({ label, onChange }: SearchInputProps): ReactNode {
  const t = useText();
  const [typed, setTyped] = useState<string>();
  const report = useEffectEvent(onChange);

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
      value={typed ?? ""}
      onChange={setTyped}
      left={
        <View style={styles.glass}>
          <Icon name="search" size={size.smallIcon} tone="muted" />
        </View>
      }
      right={
        typed ? (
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
