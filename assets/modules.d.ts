/** Metro turns each of these files into the id of a bundled asset. */
declare module '*.bin' {
  const asset: number;
  export default asset;
}
declare module '*.db' {
  const asset: number;
  export default asset;
}
declare module '*.tzjson' {
  const asset: number;
  export default asset;
}
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
