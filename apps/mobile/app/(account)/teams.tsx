export { TeamSelectScreen as default } from "@/features/teams/TeamSelectScreen";
