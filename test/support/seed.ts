import fc from 'fast-check';

// A failure in CI must fail the same way on every machine.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270108) });
