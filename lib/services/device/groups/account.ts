import type { AccountServices } from "@/lib/services/groups/account";

export const accountServices: AccountServices = {};
