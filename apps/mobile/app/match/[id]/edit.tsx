export { EditMatchScreen as default } from "@/screens/EditMatchScreen";
