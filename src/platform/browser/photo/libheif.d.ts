declare module 'libheif-js/libheif-wasm/libheif.wasm' {
  const asset: number | string;
  export default asset;
}
