import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

/** Lets the app open with no signal. It holds the app's own files, and never an answer of the API. */
export async function writeServiceWorker(dist) {
  // Imported here, because this file is read before the first install.
  const { generateSW } = await import("workbox-build");
  await generateSW({
    globDirectory: dist,
    globPatterns: ["**/*.{html,js,css,woff2,png,ico,webmanifest}"],
    globIgnores: ["sw.js", "keep-last-build.js"],
    swDest: join(dist, "sw.js"),
    navigateFallback: "index.html",
    navigateFallbackDenylist: [/^\/api\//],
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // A waiting worker takes over only when every tab is closed, which on a home screen may be never.
    skipWaiting: true,
    clientsClaim: true,
    importScripts: ["keep-last-build.js"],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo|assets)\/.*[\da-f]{32}/,
        handler: "CacheFirst",
        options: { cacheName: "last-build" },
      },
    ],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

export async function precompress(dist) {
  const names = (await readdir(dist, { recursive: true })).filter((name) => /\.(js|css|html)$/.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = join(dist, name);
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
    }),
  );
}
