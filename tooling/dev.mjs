import { appFolder, install, launch, localBilling, run, serverArgs } from "./run.mjs";

await install();

const expoFlags = process.argv.slice(2);
// A phone reaches the server over the local network, so it listens wherever Expo does.
const HOST = process.env.HOST ?? (expoFlags.includes("--localhost") ? "127.0.0.1" : "0.0.0.0");
const server = launch("bun", ["--watch", "--no-clear-screen", ...serverArgs], {
  env: { HOST, ...localBilling() },
  stdio: ["ignore", "inherit", "inherit"],
});

await run("expo", ["start", ...expoFlags], { cwd: appFolder });
server.kill();
