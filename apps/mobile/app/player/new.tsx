export { PlayerFormScreen as default } from "@/features/players/PlayerFormScreen";
