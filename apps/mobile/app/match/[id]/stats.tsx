export { StatsEditorScreen as default } from "@/screens/StatsEditorScreen";
