/** The file in this folder that stands for each native module, under jest and in plain Node. */
export const doubles = {
  '@react-native-async-storage/async-storage': 'system',
  'expo-crypto': 'system',
  'expo-file-system': 'file-system',
  'expo-image-manipulator': 'image-manipulator',
  'expo-image-picker': 'image-picker',
  'expo-media-library': 'media-library',
  'expo-sharing': 'system',
  'expo-video-thumbnails': 'native-compressor',
  'react-native-compressor': 'native-compressor',
  'react-native-share': 'system',
};
