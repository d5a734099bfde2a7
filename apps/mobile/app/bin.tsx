export { BinScreen as default } from "@/screens/BinScreen";
