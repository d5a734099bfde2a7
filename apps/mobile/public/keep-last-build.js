// Part of the service worker. Pages that are open when a new build takes over still run the old one, and
// may yet ask for a part of it that the server no longer has. See tooling/web-assets.mjs.

async function keepLastBuild() {
  await caches.delete("last-build");
  const name = (await caches.keys()).find((key) => key.includes("precache"));
  if (!name || !registration.active) return;
  const [precache, kept] = await Promise.all([caches.open(name), caches.open("last-build")]);
  const hashed = (await precache.keys()).filter(({ url }) => /[\da-f]{32}/.test(new URL(url).pathname));
  for (const request of hashed) await kept.put(request, await precache.match(request));
}

addEventListener("install", (event) => event.waitUntil(keepLastBuild()));
