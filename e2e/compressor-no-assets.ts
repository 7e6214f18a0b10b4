/** Stands for expo-asset where the engines are bundled without Metro. */
export const Asset = { fromModule: () => ({ uri: 'unused' }) };
