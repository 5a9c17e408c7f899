import type { ReactNode } from "react";
import Columns from "@/components/Columns";
import EmptyState from "@/components/EmptyState";
import Grid from "@/components/Grid";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import Skeleton from "@/components/Skeleton";
import { toast } from "@/stores/toast";

const ART = ["truck", "checklist", "route", "done", "offline", "documents"] as const;

const action = { label: "Next step", onPress: () => toast.error("Can't reach server") };

export default function States(): ReactNode {
  return (
    <>
      <Columns>
        <Section title="Notices">
          <Notice
            strip
            tone="warning"
            icon="cloud-off"
            message="Offline · 3 pending"
            action={action}
          />
          <Notice
            tone="danger"
            title="Your licence has expired"
            message="You cannot start a shift until it is renewed."
            action={action}
          />
          <Notice tone="warning" message="Break due in 30 min." />
          <Notice tone="success" message="Load approved." />
          <Notice message="Keep your official work diary where the law requires one." />
        </Section>
        <Section title="Loading and empty">
          <Skeleton count={2} />
          <EmptyState
            icon="inbox"
            title="No alerts"
            message="Anything that needs you appears here."
          />
        </Section>
      </Columns>
      <Grid minWidth={260}>
        {ART.map((art) => (
          <EmptyState
            key={art}
            art={art}
            title={art}
            message="One line that says what to do next."
            action={action}
          />
        ))}
      </Grid>
    </>
  );
}
