// An oxlint rule: in the app, a folder imports only from the folders before it.
import { dirname, join, relative, sep } from "node:path";
import { fileURLToPath } from "node:url";

const features = [
  "common",
  "plan",
  "charts",
  "results",
  "record-status",
  "history",
  "photos",
  "venues",
  "memo",
  "roster",
  "timeline",
  "videos",
  "profile",
  "match-form",
  "line-up",
  "players",
  "matches",
  "live",
  "calendar",
  "stats",
  "review",
  "share",
  "auth",
  "account",
  "team-select",
  "team-admin",
  "bin",
  "import",
  "sync",
  "shell",
];
const layers = [...features.map((name) => `features/${name}`), "screens", "app"];

const appFolder = fileURLToPath(new URL("../apps/mobile", import.meta.url));

function layerOf(path) {
  const [folder, feature] = relative(appFolder, path).split(sep);
  return folder === "features" ? `features/${feature}` : layers.find((layer) => layer === folder);
}

function create(context) {
  const own = layerOf(context.filename);
  if (!own) return {};

  function check({ source }) {
    const name = source?.value ?? "";
    if (!/^(\.|@\/)/.test(name)) return;
    const target = layerOf(
      name.startsWith("@/") ? join(appFolder, name.slice(2)) : join(dirname(context.filename), name),
    );
    if (layers.indexOf(target) > layers.indexOf(own)) {
      context.report({ node: source, message: `${own} lies below ${target}. Move the shared part down.` });
    }
  }

  return {
    Program(node) {
      if (!layers.includes(own))
        context.report({ node, message: `Give ${own} its place in tooling/layers.mjs.` });
    },
    ImportDeclaration: check,
    ImportExpression: check,
    ExportNamedDeclaration: check,
    ExportAllDeclaration: check,
  };
}

export default { meta: { name: "app" }, rules: { layers: { create } } };
