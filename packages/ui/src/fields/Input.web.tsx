import type { ComponentProps, ReactNode } from "react";
import { TextInput } from "react-native";

/** Safari drops a selection made during the tap, so it is made again afterwards, unless typing has begun. */
function selectText(input: HTMLInputElement): void {
  input.select();
  const again = setTimeout(() => input === document.activeElement && input.select());
  input.addEventListener("input", () => clearTimeout(again), { once: true });
}

/** React Native Web's own `selectTextOnFocus` acts late on a busy device, and turns a quick "12" into "2". */
export function Input({ selectTextOnFocus, onFocus, ...props }: ComponentProps<typeof TextInput>): ReactNode {
  return (
    <TextInput
      {...props}
      onFocus={(event) => {
        if (selectTextOnFocus && event.target instanceof HTMLInputElement) selectText(event.target);
        onFocus?.(event);
      }}
    />
  );
}
