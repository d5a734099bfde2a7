export { TeamSelectScreen as default } from "@/screens/TeamSelectScreen";
