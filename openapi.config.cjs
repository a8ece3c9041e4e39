const EXCLUDED_TAGS = ['pages', 'operations'];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  prettierConfigFile: './.prettierrc.json',
  flattenArg: true,
  encodePathParams: true,
  filterEndpoints: (_name, { operation }) =>
    !operation.tags?.some((tag) => EXCLUDED_TAGS.includes(tag)),
};
