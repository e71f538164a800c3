/** Metro serves it as an asset and gives its URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
