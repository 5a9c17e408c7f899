import { jobsApi, type Place } from "@tjd/core/contracts/jobs";
import { formatCoordinates } from "@tjd/core/fields/position";
import { LIMITS } from "@tjd/core/limits";
import debounce from "lodash.debounce";
import { useEffect, useState, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import FeedRow from "@/components/FeedRow";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/jobs-office";
import type { JobValues } from "./values";

const TYPING_PAUSE_MS = 250;
const FEWEST_LETTERS = 3;

interface UsedPlacesProps {
  form: UseFormReturn<JobValues>;
  field: "pickupAddress" | "dropAddress";
  onPick: (place: Place) => void;
}

/** Addresses from earlier jobs that match what is being typed, each with its coordinates. */
export default function UsedPlaces({ form, field, onPick }: UsedPlacesProps): ReactElement | null {
  const t = useText();
  const { subscribe } = form;
  const [search, setSearch] = useState("");
  useEffect(() => {
    const follow = debounce(setSearch, TYPING_PAUSE_MS);
    const stop = subscribe({
      formState: { values: true },
      callback: ({ values, name, type }) => {
        if (name === field && type === "change")
          follow(values[field].trim().slice(0, LIMITS.nameChars));
      },
    });
    return () => {
      stop();
      follow.cancel();
    };
  }, [subscribe, field]);
  const { data: places = [] } = useServerList(
    jobsApi.findPlaces,
    search.length >= FEWEST_LETTERS ? { query: { search }, pollMs: false } : null,
  );
  if (places.length === 0) return null;

  return (
    <Stack gap="none">
      <Text size="caption" tone="muted">
        {t("form.usedBefore")}
      </Text>
      {places.map(({ address, lat, lng }) => (
        <FeedRow
          key={address}
          icon="history"
          title={address}
          time={lat === null || lng === null ? null : formatCoordinates({ lat, lng })}
          onPress={() => {
            setSearch("");
            onPick({ address, lat, lng });
          }}
        />
      ))}
    </Stack>
  );
}
