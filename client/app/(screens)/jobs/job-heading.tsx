import type { DriverJob } from "@tjd/core/contracts/jobs";
import { hasReached, JOB_STEPS } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import JobFlags from "@/components/Jobs/JobFlags";
import JobStart from "@/components/Jobs/JobStart";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, radius, space, tones } from "@/constants/theme";

const STEPS = JOB_STEPS.filter((step) => hasReached(step, "accepted"));

interface JobHeadingProps {
  job: DriverJob;
  forOffice?: boolean;
}

/** The customer, the status in a word and as a bar of steps, and any flags. */
export default function JobHeading({ job, forOffice }: JobHeadingProps): ReactElement {
  const reached = job.status === "delivered" ? styles.delivered : styles.reached;
  return (
    <Stack gap="md">
      <Row justify="between" wrap>
        <Text size="title" heading>
          {job.customer}
        </Text>
        <JobStatusPill status={job.status} />
      </Row>
      <Box style={styles.steps} aria-hidden>
        {STEPS.map((step) => (
          <Box key={step} style={[styles.step, hasReached(job.status, step) && reached]} />
        ))}
      </Box>
      {!forOffice && <JobStart job={job} />}
      <JobFlags job={job} forOffice={forOffice} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row", gap: space.xs },
  step: { flex: 1, height: space.xs, borderRadius: radius.full, backgroundColor: color.track },
  reached: { backgroundColor: tones.brand.mark },
  delivered: { backgroundColor: tones.success.mark },
});
