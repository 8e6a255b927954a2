// In a web bundle, Metro resolves an imported asset to its URL.

declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.wav' {
  const url: string;
  export default url;
}
