import type { Integrity, IntegrityVerdict } from "../../src/core/services/integrity";

/** Admits simulators and emulators, which the device check refuses. */
export const simulatorIntegrity: Integrity = { checkIntegrity: async () => "passed" };

/** Set the local storage item `integrityVerdict` to preview the blocking screen. */
export const browserIntegrity: Integrity = {
  checkIntegrity: async () =>
    (localStorage.getItem("integrityVerdict") as IntegrityVerdict | null) ?? "passed",
};
