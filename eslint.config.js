const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const i18next = require("eslint-plugin-i18next");
const { readdirSync } = require("node:fs");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const TEXT_PROPS = [
  "aria-label",
  "accessibilityHint",
  "accessibilityLabel",
  "description",
  "hint",
  "label",
  "message",
  "placeholder",
  "text",
  "title",
];

const TEXT_PROP = `JSXAttribute[name.name=/^(${TEXT_PROPS.join("|")})$/]`;
const TEXT_EXPRESSION = `:matches(${TEXT_PROP}, JSXElement, JSXFragment) > JSXExpressionContainer`;
const TEXT_LITERAL = "Literal[value=type(string)][value=/[A-Za-z]/]";

const literalTextSelectors = [
  `${TEXT_PROP} > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression) > ${TEXT_LITERAL}`,
  `${TEXT_EXPRESSION} > TemplateLiteral > TemplateElement[value.raw=/[A-Za-z]{2}/]`,
];

// A layer may import only the layers after it.
const LAYERS = ["navigators", "features", "hooks", "store", "shared", "core"];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ["./src/App.tsx", ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`)],
  message: `Imports point down: ${LAYERS.join(" → ")}.`,
}));

const features = readdirSync(`${__dirname}/src/features`);

const featureZones = features.map((feature) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: [`./${feature}`, ...features.map((otherFeature) => `./${otherFeature}/components`)],
  message: "A feature may import only the components/ directory of another feature.",
}));

const releaseZone = {
  target: ["./src", "./index.ts"],
  from: ["./dev", "./e2e", "./test"],
  message: "Release code must not import dev/, e2e/ or test/.",
};

module.exports = defineConfig([
  { ignores: ["server", "**/dist", "**/.expo", "dev/.state", "src/shared/api/generated.ts"] },
  expoConfig,
  prettierConfig,
  {
    // TypeScript reports these, and the rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, releaseZone] },
      ],
      "i18next/no-literal-string": ["error", { mode: "jsx-text-only" }],
      "no-restricted-syntax": [
        "error",
        {
          selector: literalTextSelectors.join(", "),
          message: "Visible text must come from i18next.",
        },
      ],
    },
  },
]);
