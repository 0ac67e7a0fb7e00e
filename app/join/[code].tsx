export { JoinScreen as default } from "@/components/crew/JoinScreen";
