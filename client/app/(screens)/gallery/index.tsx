import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import FilterTabs from "@/components/FilterTabs";
import IconButton from "@/components/IconButton";
import { plainOption } from "@/components/Inputs/options";
import Screen from "@/components/Screen";
import { toast } from "@/stores/toast";
import Actions from "./actions";
import Content from "./content";
import Forms from "./forms";
import States from "./states";

// The gallery is for developers, so its sample text is not translated.
const PAGES = { Actions, Content, Forms, States };
type PageName = keyof typeof PAGES;

export default function Gallery(): ReactNode {
  const [name, setName] = useState<PageName>("Actions");
  const Page = PAGES[name];
  const options = (Object.keys(PAGES) as PageName[]).map(plainOption);
  return (
    <Screen
      title="Component gallery"
      left={
        <IconButton
          icon="notifications"
          label="Alerts"
          badge={120}
          onPress={() => toast.warning("Break due in 10 min")}
        />
      }
      footer={<Button label="Pinned action" size="large" onPress={() => toast.success("Saved")} />}
    >
      <FilterTabs label="Components" options={options} value={name} onChange={setName} />
      <Page />
    </Screen>
  );
}
