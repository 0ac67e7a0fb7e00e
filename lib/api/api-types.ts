import type { components } from "./schema";

/** The server's wire models by name, as in `Schemas["Post"]`. */
export type Schemas = components["schemas"];
