/** `FUZZ_RUN_COUNT` sets the number of inputs of every test whose name starts with "fuzzed". */
export function getFuzzRunCount(defaultRunCount: number) {
  return Number(process.env.FUZZ_RUN_COUNT ?? defaultRunCount)
}
