import { appFolder, install, launch, localBilling, run, serverArgs } from "./run.mjs";

await install();

// A phone reaches the server over the local network, so it listens on every address.
const server = launch("bun", ["--watch", "--no-clear-screen", ...serverArgs], {
  env: { HOST: process.env.HOST ?? "0.0.0.0", ...localBilling() },
  stdio: ["ignore", "inherit", "inherit"],
});

await run("expo", ["start", ...process.argv.slice(2)], { cwd: appFolder });
server.kill();
