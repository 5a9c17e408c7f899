/** A pure function whose input a caller can make large. Both its sides must survive cloning. */
export interface Calculation<Input = never, Output = unknown> {
  name: string;
  run: (input: Input) => Output;
}

/** Runs one for that firm. Each must be listed in `cli/calculator.ts`. */
export type Calculate = <Input, Output>(
  orgId: string,
  calculation: Calculation<Input, Output>,
  input: Input,
) => Promise<Output>;

export const calculateInPlace: Calculate = async (_orgId, { run }, input) => run(input);
