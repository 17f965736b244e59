/** Returns fast-check's options for a mutation test. MUTATION_COUNT replaces `defaultCount`. */
export function getMutationOptions(defaultCount) {
  return { seed: 1, numRuns: Number(process.env.MUTATION_COUNT ?? defaultCount) };
}
