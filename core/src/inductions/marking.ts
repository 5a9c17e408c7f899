export const PASS_PERCENT = 80;
export const FAILED_REASON = `Score below ${PASS_PERCENT}%`;

interface Mark {
  /** A percentage, rounded down. */
  score: number;
  passed: boolean;
}

/** Only the server holds the key. An induction with no questions passes on its uploads. */
export function mark(key: readonly number[], answers: readonly number[]): Mark {
  if (key.length === 0) return { score: 100, passed: true };
  const right = key.filter((answer, question) => answers[question] === answer).length;
  return {
    score: Math.floor((right * 100) / key.length),
    passed: right * 100 >= PASS_PERCENT * key.length,
  };
}
