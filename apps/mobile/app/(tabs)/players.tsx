export { PlayersScreen as default } from "@/features/players/PlayersScreen";
