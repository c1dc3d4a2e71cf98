// `npm run bundle` fails if one of these patterns excludes a package that a bundle contains.
const UNSHIPPED_NAME_PATTERNS = [
  // Compilers, bundlers and command-line tools
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|expo-modules-autolinking|metro-source-map|prebuild-install|tinyglobby|yargs)$/,
  // The Node and browser implementations inside cross-platform libraries
  /^(follow-redirects|form-data|https-proxy-agent|libsodium-wrappers.*|node-machine-id|pngjs|proxy-from-env|ws)$/,
  // nitro-sound depends on it but never imports it, so apps/mobile/package.json does not link it
  /^@react-native-community\/slider$/,
];

/** Returns whether `name` is a dependency of the phone app that adds no code to it. */
export function isUnshippedPackage(name: string): boolean {
  return UNSHIPPED_NAME_PATTERNS.some((pattern) => pattern.test(name));
}
