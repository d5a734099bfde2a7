export const canPaste = true;
