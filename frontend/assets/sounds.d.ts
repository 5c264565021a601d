declare module '*.wav' {
  /** Metro gives an asset id on a phone, and a URL on the web. */
  const source: number | string;
  export default source;
}
