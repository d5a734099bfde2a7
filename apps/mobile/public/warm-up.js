// A browser's first date and first comparison of text load its locale data. Here that happens while it is idle,
// waiting for the app's scripts.
new Intl.DateTimeFormat("en-US", { timeZone: "UTC", dateStyle: "full", timeStyle: "short" }).format();
new Intl.Collator().compare("a", "b");
