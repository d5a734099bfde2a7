/** Browsers let a page read the clipboard only over https and on localhost. */
export const canPaste = "clipboard" in navigator;
