declare module '*.html' {
  /** A Metro asset, for `Asset.fromModule`. */
  const assetModule: number;
  export default assetModule;
}
