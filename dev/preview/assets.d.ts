declare module '*.gif' {
  const asset: { uri: string };
  export default asset;
}

declare module '*.ttf' {
  const url: string;
  export default url;
}
