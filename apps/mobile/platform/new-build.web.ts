// The service worker swaps in a new build as soon as it has all of it. A page that is open goes on running
// the old one until it is loaded again, which this file does when that loses nothing.

const LOOK_EVERY_MS = 60 * 60_000;

/** Screens that hold no form. */
const restingPaths = ["/", "/calendar", "/stats", "/players", "/team", "/teams", "/sign-in"];

/** A script's name holds a hash of its content, so these tell one build from another. */
function scriptsOf(page: Document): (string | null)[] {
  return [...page.querySelectorAll('script[src^="/_expo/"]')].map((script) => script.getAttribute("src"));
}

const runningScripts = scriptsOf(document);
let isOutdated = false;

/** Asks for the page that a reload would get: the service worker's, or without one the server's. */
async function compareBuilds(): Promise<void> {
  const html = await fetch("/index.html")
    .then((answer) => answer.text())
    .catch(() => "");
  const offered = scriptsOf(new DOMParser().parseFromString(html, "text/html"));
  isOutdated = offered.some((script) => !runningScripts.includes(script));
}

/** Resolves once the service worker has the server's build, or has failed to get it. */
async function downloadNewBuild(): Promise<void> {
  if (!("serviceWorker" in navigator)) return;
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.update().catch(() => undefined);
  const worker = registration?.installing ?? registration?.waiting;
  while (worker && worker.state !== "activated" && worker.state !== "redundant") {
    await new Promise((resolve) => worker.addEventListener("statechange", resolve, { once: true }));
  }
}

const openDialog = "[aria-modal]";
const dialogWithChoices = `${openDialog} :is(input, textarea, [aria-checked], [aria-valuenow])`;

/** A dialog is open or a field has text, perhaps on a screen that lies under this one, but not on one drawn early. */
function holdsInput(dialog: string = openDialog): boolean {
  const fields = document.querySelectorAll<HTMLInputElement>(
    ":is(textarea, input):not([type=checkbox], [type=radio], [data-waiting] *)",
  );
  return document.querySelector(dialog) !== null || [...fields].some(({ value }) => value !== "");
}

function reloadIfUnseen(): void {
  if (isOutdated && document.hidden && restingPaths.includes(location.pathname) && !holdsInput())
    location.reload();
}

async function look(): Promise<void> {
  await downloadNewBuild();
  await compareBuilds();
  reloadIfUnseen();
}

/** A part of the old build may be gone from the server, and then only the new build can show it. */
async function recoverFrom({ target }: Event): Promise<void> {
  if (!(target instanceof HTMLScriptElement)) return;
  await look();
  // The tap that needed the part may have been in a menu, which holds nothing.
  if (isOutdated && !holdsInput(dialogWithChoices)) location.reload();
}

export function watchForNewBuilds(): void {
  if (__DEV__) return;
  document.addEventListener("visibilitychange", () => (document.hidden ? reloadIfUnseen() : void look()));
  // A script's failure to load does not bubble.
  addEventListener("error", recoverFrom, { capture: true });
  // At the start the browser updates the service worker by itself, and so does any other tab.
  navigator.serviceWorker?.addEventListener("controllerchange", look);
  setInterval(look, LOOK_EVERY_MS);
}

/** For a change of tab: loads `path` in the new build, if one is ready and no input would be lost. */
export function openInNewBuild(path: string): void {
  if (isOutdated && !holdsInput()) location.replace(path);
}

/** Loads the server's build now. The queue and drafts are kept; the caller answers for any other input. */
export async function takeNewBuild(): Promise<void> {
  await downloadNewBuild();
  location.reload();
}
