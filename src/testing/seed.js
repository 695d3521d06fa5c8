// The same cases in every run. FUZZ_SEED and FUZZ_RUNS explore further.
require('fast-check').configureGlobal({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 150),
});
