/** `npm run test:server`: runs pytest with the development addresses. Arguments go to pytest. */
import { runCommand } from "./processes";
import { buildPythonCommand, runDatabaseAction } from "./server";
import { getServiceAddresses, loadEnvironmentFile } from "./settings";

async function runServerTests(args: string[]): Promise<void> {
  loadEnvironmentFile();
  const addresses = getServiceAddresses();
  await runDatabaseAction("check", addresses);
  const pytestArgs = ["pytest", "--numprocesses=auto", "--maxprocesses=4", ...args];
  await runCommand(buildPythonCommand("pytest", pytestArgs, addresses));
}

runServerTests(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
