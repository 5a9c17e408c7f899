import { parseEmail, parsePassword } from "@tjd/core/fields/identifiers";
import { parseWeightKg } from "@tjd/core/fields/numbers";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Columns from "@/components/Columns";
import Checkbox from "@/components/Form/Checkbox";
import CheckboxGroup from "@/components/Form/CheckboxGroup";
import DateField from "@/components/Form/DateField";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import Segmented from "@/components/Form/Segmented";
import Select from "@/components/Form/Select";
import Stepper from "@/components/Form/Stepper";
import Switch from "@/components/Form/Switch";
import { plainOption } from "@/components/Inputs/options";
import SearchInput from "@/components/Inputs/SearchInput";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { toast } from "@/stores/toast";

const optionsOf = (...labels: string[]) => labels.map(plainOption);

export default function EveryFieldForm(): ReactNode {
  const { control, handleSubmit } = useForm();
  const [submitted, setSubmitted] = useState("");
  return (
    <Columns>
      <Section title="Typed">
        <SearchInput
          label="Search jobs"
          onChange={(text) => toast.success(`Searching for "${text}"`)}
        />
        <Field control={control} name="email" label="Email" kind="email" parse={parseEmail} />
        <Field
          control={control}
          name="password"
          label="Password"
          kind="newPassword"
          parse={parsePassword}
          hint="At least 10 characters"
        />
        <Field
          control={control}
          name="weightKg"
          label="Weight"
          kind="decimal"
          parse={parseWeightKg}
          suffix="kg"
        />
        <DateField control={control} name="expiresAt" label="Expires" />
        <DateTimeField
          control={control}
          name="windowStart"
          label="Earliest pickup"
          zone="Australia/Sydney"
        />
        <Stepper control={control} name="items" label="Item count" optional />
        <Field control={control} name="note" label="Note" kind="multiline" optional />
      </Section>
      <Section title="Chosen">
        <Select
          control={control}
          name="vehicle"
          label="Vehicle"
          options={optionsOf("XQ42KD", "YT07PL")}
        />
        <Segmented
          control={control}
          name="brakes"
          label="Brakes"
          options={optionsOf("Pass", "Fail", "N/A")}
        />
        <RadioGroup
          control={control}
          name="source"
          label="Weight source"
          options={optionsOf("Docket", "Weighbridge")}
        />
        <CheckboxGroup
          control={control}
          name="roles"
          label="Extra roles"
          optional
          options={optionsOf("Driver", "Dispatcher")}
        />
        <Switch
          control={control}
          name="auto"
          label="Approve clean loads"
          hint="A failed item still goes to a person"
        />
        <Checkbox control={control} name="agreed" label="I have read the notice" mustTick />
        <Button
          label="Submit"
          onPress={handleSubmit((values) => setSubmitted(JSON.stringify(values)))}
        />
        <Text size="caption" tone="muted">
          {submitted}
        </Text>
      </Section>
    </Columns>
  );
}
