declare module '@yume-chan/libde265/libde265.wasm' {
  const url: string;
  export default url;
}
