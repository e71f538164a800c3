// Property tests are seeded so that a failure repeats; SEED tries other inputs.
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 20270106) });
