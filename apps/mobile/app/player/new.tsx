export { PlayerFormScreen as default } from "@/screens/PlayerFormScreen";
