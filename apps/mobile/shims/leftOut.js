// Packages that libraries bring along for parts that the app does not use. Metro bundles them empty, and Jest runs
// the screens without them, which shows that nothing needs them. Take one off this list before using it.
module.exports = [
  // Optional in Gesture Handler. Our gestures run on the JavaScript thread.
  'react-native-reanimated',
  // The router's native tabs and toolbars on Android, with a 976 kB icon font.
  'expo-symbols',
  '@expo/ui/jetpack-compose',
];
