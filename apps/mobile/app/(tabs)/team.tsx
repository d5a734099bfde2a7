export { TeamScreen as default } from "@/screens/TeamScreen";
