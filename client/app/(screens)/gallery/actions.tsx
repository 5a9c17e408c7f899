import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import Grid from "@/components/Grid";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Section from "@/components/Section";
import Sheet from "@/components/Sheet";
import SwipeButton from "@/components/SwipeButton";
import Text from "@/components/Text";
import Tile from "@/components/Tile";
import { askReason, confirm } from "@/stores/questions";
import { toast } from "@/stores/toast";

const done = (): void => toast.success("Saved");

const refuse = async (): Promise<never> => {
  await new Promise((resolve) => setTimeout(resolve, 600));
  throw new Error("Load not approved");
};

const askToEnd = (): void =>
  void confirm({
    title: "End your shift?",
    message: "Location logging stops and your rest starts.",
    confirmLabel: "End shift",
    danger: true,
  });

const askWhy = (): void =>
  void askReason({
    title: "Cancel job 1042?",
    confirmLabel: "Cancel job",
    danger: true,
    choices: ["Customer cancelled", "Booked twice"],
    onSubmit: refuse,
  });

export default function Actions(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Columns>
        <Section title="Buttons">
          <Button label="Start shift" icon="play-arrow" size="large" onPress={done} />
          <Button label="Secondary, which fails" variant="secondary" onPress={refuse} />
          <Button label="Danger" variant="danger" onPress={done} />
          <Row wrap>
            <Button label="Busy" busy onPress={done} />
            <Button label="Disabled" disabled onPress={done} />
            <Button label="Quiet" variant="quiet" icon="add" onPress={done} />
            <IconButton icon="edit" label="Edit" outlined onPress={done} />
          </Row>
          <SwipeButton label="Depart" onConfirm={refuse} />
        </Section>
        <Section title="Sheets">
          <Button label="Open a sheet" variant="secondary" onPress={() => setOpen(true)} />
          <Button label="Ask to confirm" variant="secondary" onPress={askToEnd} />
          <Button label="Ask for a reason" variant="secondary" onPress={askWhy} />
        </Section>
      </Columns>
      <Section title="Tiles">
        <Grid>
          <Tile icon="school" label="Inductions" badge={2} onPress={done} />
          <Tile icon="badge" label="My licence" onPress={done} />
          <Tile icon="local-shipping" label="In transit" count={14} onPress={done} />
          <Tile icon="warning" label="Running late" count={2} tone="danger" onPress={done} />
        </Grid>
      </Section>
      <Sheet
        open={open}
        title="A sheet"
        onClose={() => setOpen(false)}
        footer={<Button label="Show a toast" onPress={done} />}
      >
        <Text size="lead">It rises from the bottom on phones, and is a dialog when wide.</Text>
      </Sheet>
    </>
  );
}
