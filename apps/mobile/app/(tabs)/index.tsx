export { MatchesScreen as default } from "@/screens/MatchesScreen";
