import { expect, test } from "bun:test";
import { styled, TamaguiProvider, Text, View } from "@tamagui/core";
import { renderToStaticMarkup } from "react-dom/server";
import { config } from "../src/theme/config";
import { flattened } from "../src/theme/flattened.web";

const Box = styled(View, { padding: "md", variants: { round: { true: { borderRadius: "full" } } } });
const Label = styled(Text, { fontFamily: "body", color: "color" });

/** The tag, and its attributes and classes in order. */
function drawn(Component, props, theme = "light") {
  const page = renderToStaticMarkup(
    <TamaguiProvider config={config} defaultTheme={theme} disableInjectCSS>
      <Component {...props}>Aoi</Component>
    </TamaguiProvider>,
  );
  const [, tag, attributes] = /<(\w+)([^>]*)>Aoi/.exec(page);
  return [tag, ...attributes.split(/[ "]/).filter(Boolean).sort()];
}

test.each([
  [Box, {}],
  [Box, { round: true, gap: "sm", flexDirection: "row", width: 120 }],
  [Box, { render: "button", backgroundColor: "surface press:track", "aria-label": "Save" }],
  [Label, { role: "heading", color: "muted", fontSize: 13, numberOfLines: 1 }],
])("a flattened component draws what Tamagui's own does, in both themes (%#)", (Component, props) => {
  const Flat = flattened(Component);
  for (const theme of ["light", "dark"])
    expect(drawn(Flat, props, theme)).toEqual(drawn(Component, props, theme));
});

test("looks stay right when there are more than it remembers", () => {
  const Flat = flattened(Box);
  for (let width = 0; width < 2100; width += 1) Flat({ width });
  for (const width of [1, 2000, 2099]) expect(drawn(Flat, { width })).toEqual(drawn(Box, { width }));
});
