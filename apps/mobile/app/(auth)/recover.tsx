export { RecoverScreen as default } from "@/screens/RecoverScreen";
