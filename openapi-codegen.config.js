/** @type {import("@rtk-query/codegen-openapi").ConfigFile} */
module.exports = {
  schemaFile: "./server/openapi.json",
  apiFile: "./src/shared/api/baseApi.ts",
  apiImport: "baseApi",
  outputFile: "./src/shared/api/generated.ts",
  exportName: "generatedApi",
  encodePathParams: true,
  useUnknown: true,
  // The resource files export the hooks, so that no endpoint is used without its cache tags.
  hooks: false,
};
