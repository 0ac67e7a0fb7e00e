/** Fails if a production bundle in the given `expo export` directory contains development code. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["ios", "android"];
const PRODUCTION_ENTRY = "/index.tsx";
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|test-support)\//;

function readSources(exportDirectory: string, platform: string): string[] {
  const directory = path.join(exportDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap(
      (name) =>
        JSON.parse(readFileSync(path.join(directory, name), "utf8")).sources,
    );
}

for (const platform of PLATFORMS) {
  const sources = readSources(process.argv[2], platform);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(
      `The ${platform} source map does not list ${PRODUCTION_ENTRY}`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(", ")}`,
    );
  }
  console.log(
    `${platform}: ${sources.length} modules, none from development code`,
  );
}
