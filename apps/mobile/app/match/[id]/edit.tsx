export { EditMatchScreen as default } from "@/features/matches/EditMatchScreen";
